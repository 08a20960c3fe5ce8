import type { PushPermission } from './push';

/** Nothing is posted to the phone's own notification centre, so there is no prompt to refuse. */
export const readPushPermission = (): PushPermission => 'granted';
