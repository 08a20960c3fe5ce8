import * as z from 'zod';
import { pnm } from '../pnms/schema';
import { afterHandEdit, withCorrections, type Corrections } from './corrections';
import { blankForm, type PnmForm } from './form';
import { TEXT_FIELDS, type Reading } from './reading';

const listCorrection = <Item extends z.ZodType>(item: Item) =>
  z.object({ added: z.array(item), removed: z.array(item) }).optional();

/** An unsaved profile as the device keeps it. The other fields are read from the line again. */
export const storedDraft = z.object({
  line: z.string(),
  corrections: z.object({
    ...Object.fromEntries(TEXT_FIELDS.map((field) => [field, z.string().optional()])),
    interests: listCorrection(z.string()),
    details: listCorrection(pnm.shape.details.element),
  }),
  tags: pnm.shape.tags,
  pointPersonId: pnm.shape.pointPersonId,
});

/** The add form, with the line that fills it. */
export type PnmDraft = PnmForm & { line: string; corrections: Corrections };

type Read = (line: string) => Reading;

export const blankDraft = (): PnmDraft => ({ ...blankForm(), line: '', corrections: {} });

export const withLine = (draft: PnmDraft, line: string, read: Read): PnmDraft => ({
  ...draft,
  ...withCorrections(read(line), draft.corrections),
  line,
});

/** Sets fields by hand, after which the line no longer changes them. */
export const withHandEdit = (draft: PnmDraft, edit: Partial<PnmForm>, read: Read): PnmDraft => ({
  ...draft,
  ...edit,
  corrections: afterHandEdit(read(draft.line), draft.corrections, edit),
});

export const isBlank = ({ line, interests, details, tags, pointPersonId, ...texts }: PnmDraft) =>
  !line.trim() &&
  !pointPersonId &&
  interests.length + details.length + tags.length === 0 &&
  TEXT_FIELDS.every((field) => !texts[field]);
