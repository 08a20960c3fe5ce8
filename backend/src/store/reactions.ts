import type { Chapter } from '@chapter/domain/chapters/schema';
import type { Writer } from './writer';

/** What one feature does that others' rows depend on. */
export interface Happenings {
  chapterCreated: Chapter;
  /** The new name of each stage that stays. */
  pnmStagesRenamed: ReadonlyMap<string, string>;
  memberLeft: { memberId: string };
  /** Told while the PNMs' own rows are still there. */
  pnmsRemoved: { pnmIds: readonly string[] };
  /** Told while both rows are still there. Move what hangs on `fromId` over to `toId`. */
  pnmMerged: { fromId: string; toId: string };
  eventRemoved: { eventId: string };
}

/** A reaction runs in the same transaction, and may refuse the whole write by throwing. */
export type Reactions = {
  [Name in keyof Happenings]?: (tx: Writer, happening: Happenings[Name]) => Promise<void>;
};
