import * as z from 'zod';
import { collection, onlyFor } from '../sync/collection';

export const ALERT_KINDS = ['task', 'vote', 'announcement', 'message', 'pairing'] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

export const MAX_ALERTS_OF_A_KIND = 50;

/** A kind that is left out is on. */
const switches = z.partialRecord(z.enum(ALERT_KINDS), z.boolean());

/** One member's preferences and what they have seen. It has the member's id. */
export const notificationState = z.object({
  id: z.string(),
  switches,
  seenIds: z.array(z.string()),
});
export type NotificationState = z.infer<typeof notificationState>;

export const notificationCollections = {
  notificationStates: collection('notification setting', notificationState, ({ id }) =>
    onlyFor(id),
  ),
};

export const notificationEdit = z
  .object({
    /** Changes only the kinds that it names. */
    switches,
    /** Replaces the list, which lets go of notifications that are over. */
    seenIds: z
      .array(z.string().regex(/^[\w:.-]{1,100}$/, 'That is not an id'))
      .max(ALERT_KINDS.length * MAX_ALERTS_OF_A_KIND, 'That is too many notifications'),
  })
  .partial();

export const isSwitchedOn = (state: NotificationState | undefined, kind: AlertKind): boolean =>
  state?.switches[kind] ?? true;
