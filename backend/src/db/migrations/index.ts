import { accounts } from './001-accounts';
import { chapters } from './002-chapters';
import { pnms } from './003-pnms';
import { events } from './004-events';
import { photos } from './005-photos';
import { duplicates } from './006-duplicates';
import { spreadsheets } from './007-spreadsheets';
import { pairing } from './008-pairing';
import { votes } from './009-votes';
import { forms } from './010-forms';
import { chat } from './011-chat';
import { bids } from './012-bids';
import { identities } from './013-identities';
import { notifications } from './014-notifications';
import { noteAuthors } from './015-note-authors';
import { receiptOrder } from './016-receipt-order';
import type { Migration } from './parts';

export const migrations: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-chapters': chapters,
  '003-pnms': pnms,
  '004-events': events,
  '005-photos': photos,
  '006-duplicates': duplicates,
  '007-spreadsheets': spreadsheets,
  '008-pairing': pairing,
  '009-votes': votes,
  '010-forms': forms,
  '011-chat': chat,
  '012-bids': bids,
  '013-identities': identities,
  '014-notifications': notifications,
  '015-note-authors': noteAuthors,
  '016-receipt-order': receiptOrder,
};
