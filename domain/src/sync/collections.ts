import type * as z from 'zod';
import { attendanceCollections } from '../attendance/schema';
import { bidCollections } from '../bids/schema';
import { chapterCollections } from '../chapters/schema';
import { chatCollections } from '../chat/schema';
import { duplicateCollections } from '../duplicates/schema';
import { eventCollections } from '../events/schema';
import { formCollections } from '../forms/schema';
import { memberCollections } from '../members/schema';
import { noteCollections } from '../notes/schema';
import { notificationCollections } from '../notifications/schema';
import { pairingCollections } from '../pairing/schema';
import { pnmCollections } from '../pnms/schema';
import { spreadsheetCollections } from '../spreadsheets/schema';
import { taskCollections } from '../tasks/schema';
import { voteCollections } from '../votes/schema';
import type { Audience } from './collection';

export const collections = {
  ...attendanceCollections,
  ...bidCollections,
  ...chapterCollections,
  ...chatCollections,
  ...duplicateCollections,
  ...eventCollections,
  ...formCollections,
  ...memberCollections,
  ...noteCollections,
  ...notificationCollections,
  ...pairingCollections,
  ...pnmCollections,
  ...spreadsheetCollections,
  ...taskCollections,
  ...voteCollections,
};

export type CollectionName = keyof typeof collections;
export type Rows = { [Name in CollectionName]: z.output<(typeof collections)[Name]['row']> };

export const COLLECTION_NAMES = Object.keys(collections) as CollectionName[];

const byName: { [Name in CollectionName]: { audience(row: Rows[Name]): Audience } } = collections;

export const audienceOf = <Name extends CollectionName>(name: Name, row: Rows[Name]): Audience =>
  byName[name].audience(row);
