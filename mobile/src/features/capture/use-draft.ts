import {
  blankDraft,
  isBlank,
  storedDraft,
  withLine,
  type PnmDraft,
} from '@chapter/domain/capture/draft';
import type { Reading } from '@chapter/domain/capture/reading';
import { useRef, useState } from 'react';
import * as z from 'zod';
import { useClient, useStored } from '@/data/hooks';
import { afterPaint } from '@/ui/after-paint';

const keptDraft = storedDraft.extend({ openedWith: z.string() });
const keptPhoto = z.object({ openedWith: z.string(), base64: z.string() }).nullable();

/**
 * The unsaved profile, which outlives closing the app. A form that opens with a line, as from the
 * door, is kept apart, so that it neither shows nor overwrites another person's draft.
 */
export function useDraft(openedWith: string, read: (line: string) => Reading) {
  const client = useClient();
  const key = openedWith ? 'pnm-draft-from-search' : 'pnm-draft';
  const [photo, setPhoto] = useStored(`${key}-photo`, keptPhoto, null);

  // Read once and not subscribed to, or storing each keystroke would redraw the whole form at once.
  const [opening] = useState(() => {
    const { data } = keptDraft.safeParse(client.store.getState().stored.get(key));
    const kept = data?.openedWith === openedWith ? data : undefined;
    const draft = withLine({ ...blankDraft(), ...kept }, kept?.line ?? openedWith, read);
    return { draft, wasKept: kept !== undefined };
  });
  const latest = useRef(opening.draft);
  const unread = useRef<{ line: string; cancel(): void }>(undefined);

  /** May be a keystroke ahead of what the form has drawn. */
  function current(): PnmDraft {
    const { line = latest.current.line } = unread.current ?? {};
    if (line !== latest.current.line) latest.current = withLine(latest.current, line, read);
    return latest.current;
  }

  return {
    initial: opening.draft,
    wasKept: opening.wasKept,
    current,
    /** The typed letter is painted first, and `follow` runs after that. */
    type(line: string, follow: () => void) {
      unread.current?.cancel();
      unread.current = { line, cancel: afterPaint(follow) };
    },
    change(edit: (draft: PnmDraft) => PnmDraft): PnmDraft {
      const next = (latest.current = edit(current()));
      client.setValue(key, isBlank(next) ? undefined : keptDraft.parse({ ...next, openedWith }));
      return next;
    },
    photo: photo?.openedWith === openedWith ? photo.base64 : null,
    setPhoto: (base64: string | null) => setPhoto(base64 ? { openedWith, base64 } : undefined),
    forget() {
      unread.current?.cancel();
      client.setValue(key, undefined);
      setPhoto(undefined);
    },
  };
}
