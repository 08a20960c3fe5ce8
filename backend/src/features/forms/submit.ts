import { randomUUID } from 'node:crypto';
import { conflict } from '@chapter/domain/api/refusal';
import { checkAnswers } from '@chapter/domain/forms/answers';
import { isReturning } from '@chapter/domain/forms/rules';
import {
  MAX_RESPONSES,
  type Answers,
  type FormResponse,
  type InterestForm,
} from '@chapter/domain/forms/schema';
import { digest } from '../../auth/secrets';
import type { Services } from '../../services';
import { findReceipt } from '../../store/receipts';
import type { Writer } from '../../store/writer';
import { recordAttendance } from '../attendance/queries';
import { eventAtDoor, pnmOf, publishedForm } from './queries';

interface Submission {
  sent: Record<string, unknown>;
  /** The visitor's IP address. */
  address: string;
  clientId: string | undefined;
  /** Given at a door. The result may then name a known PNM, so the visitor must not see it. */
  eventId?: string;
}

async function requireRoom(tx: Writer, formId: string): Promise<void> {
  const { count } = await tx.db
    .selectFrom('formResponses')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('chapterId', '=', tx.chapterId)
    .where('formId', '=', formId)
    .executeTakeFirstOrThrow();
  if (count >= MAX_RESPONSES) throw conflict('form_full', 'This form is full. Tell the chapter');
}

/** Stores a new PNM, unless a door already knows them, and gives their id. */
async function welcome(tx: Writer, form: InterestForm, answers: Answers, eventId?: string) {
  const visitor = await pnmOf(tx, form, answers);
  const event = await eventAtDoor(tx, form, eventId, tx.now);
  const known =
    event && (await tx.list('pnms', {}, 'createdAt')).find((pnm) => isReturning(visitor, pnm));
  if (!known) await tx.save('pnms', [visitor]);

  const pnmId = (known ?? visitor).id;
  if (event) {
    const record = { eventId: event.id, pnmId, checkedInBy: null, checkedInAt: tx.now };
    await recordAttendance(tx, { id: randomUUID(), ...record });
  }
  return pnmId;
}

export async function submit(
  { db, limits, write }: Services,
  form: InterestForm,
  { sent, address, clientId, eventId }: Submission,
): Promise<FormResponse> {
  // Checked first: a whole line shares one address, and one person's typos must not hold it up.
  const answers = checkAnswers(form.fields, sent);
  // The answers are part of the key, or the next person to use a page after Back would be lost.
  const receipt = clientId
    ? {
        owner: `form ${form.id}`,
        clientId: digest(JSON.stringify([clientId, answers])),
        operation: 'respond',
      }
    : undefined;
  const isRepeat = receipt && (await findReceipt(db, receipt));
  if (!isRepeat) await limits.spend({ key: `form response ${address}`, max: 5, minutes: 1 });

  const { answer } = await write({
    chapterId: form.chapterId,
    receipt,
    async apply(tx) {
      // It may have been unpublished or deleted while this write waited for its turn.
      await publishedForm(tx.db, 'id', form.id);
      await requireRoom(tx, form.id);
      const pnmId = form.autoCreatePnm ? await welcome(tx, form, answers, eventId) : null;
      const stored = { id: randomUUID(), formId: form.id, submittedAt: tx.now, pnmId };
      await tx.save('formResponses', [{ ...stored, answers }]);
      return stored;
    },
    answer: (_tx, stored) => ({ ...stored, answers }),
  });
  return answer;
}
