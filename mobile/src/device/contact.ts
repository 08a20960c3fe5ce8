import { withoutExtension } from '@chapter/domain/duplicates/keys';
import { openUrl } from './open-url';

const dialable = (phone: string) => withoutExtension(phone).replace(/[^\d+]/g, '');

export const startCall = (phone: string) => openUrl(`tel:${dialable(phone)}`);

export const startText = (phone: string) => openUrl(`sms:${dialable(phone)}`);

/** Encoded, so that an address holding "?" can't add recipients or a body. */
export const startEmail = (email: string) =>
  openUrl(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`);
