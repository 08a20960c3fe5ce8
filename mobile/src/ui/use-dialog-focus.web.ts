import { useEffect, useEffectEvent, useState } from 'react';
import type { UseDialogFocus } from './use-dialog-focus';

const FOCUSABLE = ':is(button, input, textarea, a[href], [tabindex="0"]):not(:disabled)';

/** Keeps a browser's keyboard focus inside the dialog, closes it on Escape, and gives focus back. */
export const useDialogFocus: UseDialogFocus = (dialog, onClose) => {
  const close = useEffectEvent(onClose);
  // Read while rendering, before an autofocused field inside the dialog takes over.
  const [opener] = useState(() => document.activeElement);

  useEffect(() => {
    const node = dialog.current;
    if (!(node instanceof HTMLElement)) return;
    if (!node.contains(document.activeElement)) node.focus();

    const onKeyDown = (event: KeyboardEvent) => {
      const isOnTop = [...document.querySelectorAll('[aria-modal]')].at(-1) === node;
      if (!isOnTop) return;
      if (event.key === 'Escape') close();
      if (event.key !== 'Tab') return;
      const stops = [...node.querySelectorAll<HTMLElement>(FOCUSABLE)];
      if (event.shiftKey) stops.reverse();
      const current = document.activeElement;
      if (current === node || current === stops.at(-1) || !node.contains(current)) {
        event.preventDefault();
        stops[0]?.focus();
      }
    };
    // Capturing, because react-native-web's inputs stop key events from bubbling.
    document.addEventListener('keydown', onKeyDown, true);
    return () => {
      document.removeEventListener('keydown', onKeyDown, true);
      // A list may have recycled the opener into a row that is off the screen.
      if (opener instanceof HTMLElement && document.activeElement === document.body)
        opener.focus({ preventScroll: true });
    };
  }, [dialog, opener]);
};
