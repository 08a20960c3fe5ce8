import { randomUUID } from 'node:crypto';
import { CURSOR_HEADER, type Endpoint } from '@chapter/domain/api/endpoint';
import { conflict, Refusal } from '@chapter/domain/api/refusal';
import { createChapter, joinChapter } from '@chapter/domain/chapters/endpoints';
import type { Chapter } from '@chapter/domain/chapters/schema';
import { DEFAULT_BID_STAGES, DEFAULT_PNM_STAGES } from '@chapter/domain/chapters/stages';
import type { Role } from '@chapter/domain/members/roles';
import type { Api } from '../../http/api';
import type { AccountCall } from '../../http/handlers';
import { receiptKey } from '../../http/input';
import { cursorAt } from '../../live/delta';
import type { Services } from '../../services';
import type { Writer } from '../../store/writer';
import { getUser } from '../accounts/users';
import { chapterIdFor, unusedInviteCode } from './invite-codes';

const UNKNOWN_CODE = 'No chapter has that code. Ask your rush chair for the current one';
const unknownCode = () => new Refusal(404, 'not_found', UNKNOWN_CODE, { inviteCode: UNKNOWN_CODE });

/** The two ways into a chapter: founding it and joining it. */
export function entryRoutes(api: Api, { db, limits, write }: Services): void {
  async function enter<E extends Endpoint>(
    endpoint: E,
    { caller, request, reply }: AccountCall<E>,
    chapterId: string,
    /** Only a founder enters as an admin. */
    role: Role,
    prepare: (tx: Writer) => Promise<void>,
  ) {
    const { userId, membership } = caller;
    // A member gets as far as their own chapter's receipts, in case this is a repeat.
    const { answer, head } = await write({
      chapterId: membership?.head.chapterId ?? chapterId,
      newChapter: role === 'admin' && !membership,
      receipt: receiptKey(endpoint, userId, request),
      async apply(tx) {
        if (membership)
          throw conflict('already_member', 'Leave your chapter before entering another');
        await prepare(tx);
        const { displayName } = await getUser(tx.db, userId);
        // Someone who comes back is the same member, or leaving would buy a second ballot.
        const id = (await tx.list('members', { userId }))[0]?.id ?? randomUUID();
        await tx.save('members', [
          {
            id,
            chapterId,
            userId,
            displayName,
            role,
            interests: [],
            hometown: null,
            major: null,
            joinedAt: tx.now,
            leftAt: null,
          },
        ]);
        return id;
      },
      answer: async (tx, id) => ({
        member: await tx.get('members', id),
        chapter: await tx.chapter(),
      }),
    });
    reply.header(CURSOR_HEADER, cursorAt(head, answer.member));
    return answer;
  }

  api.account(createChapter, async (call) => {
    await limits.spend({ key: `found ${call.caller.userId}`, max: 20, minutes: 60 });
    const { chapter } = await enter(createChapter, call, randomUUID(), 'admin', async (tx) => {
      const [, offeredStage, acceptedStage] = DEFAULT_BID_STAGES;
      const founded: Chapter = {
        ...call.body,
        id: tx.chapterId,
        inviteCode: await unusedInviteCode(tx.db),
        pnmStages: DEFAULT_PNM_STAGES,
        bidStages: [...DEFAULT_BID_STAGES],
        offeredStage,
        acceptedStage,
        interestMerges: [],
        createdAt: tx.now,
      };
      await tx.save('chapters', [founded]);
      await tx.tell('chapterCreated', founded);
    });
    return chapter;
  });

  api.account(joinChapter, async (call) => {
    const guesses = [
      { key: `invite ${call.caller.userId}`, max: 10, minutes: 15 },
      { key: `invite ${call.request.ip}`, max: 500, minutes: 60 },
    ];
    const chapterId = await limits.onFailure(guesses, async () => {
      const id = await chapterIdFor(db, call.body.inviteCode);
      if (!id) throw unknownCode();
      return id;
    });
    const { member } = await enter(joinChapter, call, chapterId, 'active', async (tx) => {
      // A removal may have replaced the code while this write waited for its turn.
      if ((await tx.chapter()).inviteCode !== call.body.inviteCode) throw unknownCode();
    });
    return member;
  });
}
