import { randomUUID } from 'node:crypto';
import { Refusal } from '@chapter/domain/api/refusal';
import { ref } from '@chapter/domain/common/fields';
import type { RushEvent } from '@chapter/domain/events/schema';
import { pnmFromAnswers } from '@chapter/domain/forms/profile';
import { doorIsOpen, worksAtDoor } from '@chapter/domain/forms/rules';
import type { Answers, InterestForm } from '@chapter/domain/forms/schema';
import { createdPnm } from '@chapter/domain/pnms/edit';
import type { Pnm } from '@chapter/domain/pnms/schema';
import type { Db } from '../../db/tables';
import { Reader } from '../../store/reader';
import type { Writer } from '../../store/writer';

type Handle = 'id' | 'publicSlug';

export const chapterOfForm = (db: Db, by: Handle, value: string) =>
  db.selectFrom('forms').select(['chapterId', 'id']).where(by, '=', value).executeTakeFirst();

/** To a stranger, a draft and a form that never existed look the same. */
export async function publishedForm(db: Db, by: Handle, value: string): Promise<InterestForm> {
  const found = ref.safeParse(value).success ? await chapterOfForm(db, by, value) : undefined;
  const form = found && (await new Reader(db, found.chapterId, null).find('forms', found.id));
  if (!form?.published) throw new Refusal(404, 'not_found', "This form isn't taking responses");
  return form;
}

/**
 * The event that a door link checks people in to: one of the form's own chapter, around its hours.
 * Its id is the link's secret, being random and shown to members only.
 */
export async function eventAtDoor(
  store: Reader,
  form: InterestForm,
  eventId: unknown,
  now: string,
): Promise<RushEvent | undefined> {
  const id = ref.safeParse(eventId).data;
  const event = id && worksAtDoor(form) ? await store.find('events', id) : undefined;
  return event && doorIsOpen(event, now) ? event : undefined;
}

/** The new PNM that answers describe, not yet stored. */
export async function pnmOf(tx: Writer, form: InterestForm, answers: Answers): Promise<Pnm> {
  return createdPnm(
    pnmFromAnswers(form.fields, answers),
    { id: randomUUID(), source: 'form', createdBy: tx.viewer?.id ?? null, createdAt: tx.now },
    await tx.chapter(),
  );
}
