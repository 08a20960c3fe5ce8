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

  return {
    initial: opening.draft,
    wasKept: opening.wasKept,
    /** May be a keystroke ahead of what the form has drawn. */
    current: () => latest.current,
    change(edit: (draft: PnmDraft) => PnmDraft): PnmDraft {
      const next = (latest.current = edit(latest.current));
      client.setValue(key, isBlank(next) ? undefined : keptDraft.parse({ ...next, openedWith }));
      return next;
    },
    photo: photo?.openedWith === openedWith ? photo.base64 : null,
    setPhoto: (base64: string | null) => setPhoto(base64 ? { openedWith, base64 } : undefined),
    forget() {
      client.setValue(key, undefined);
      setPhoto(undefined);
    },
  };
}
