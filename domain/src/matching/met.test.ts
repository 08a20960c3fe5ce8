import { expect, it } from 'vitest';
import { coupleKey, whoHasMet } from './met';
import { anEvent } from './testing/people';

it('counts a note or a pairing at an earlier event, and not one still to come', () => {
  const planFor = (eventId: string, memberId: string) => ({
    id: eventId,
    eventId,
    rotations: 1,
    pairs: [{ rotation: 1, pnmId: 'ava', memberId }],
    publishedBy: 'chair',
    publishedAt: '',
  });
  const met = whoHasMet(
    {
      notes: [{ pnmId: 'ava', authorId: 'kai' }],
      events: [
        anEvent({ id: 'past' }),
        anEvent({ id: 'next', startAt: '2027-02-01T00:00:00.000Z' }),
      ],
      pairingPlans: [planFor('past', 'lee'), planFor('next', 'sam')],
    },
    '2027-01-20T00:00:00.000Z',
  );
  expect([...met]).toEqual(['kai', 'lee'].map((memberId) => coupleKey({ pnmId: 'ava', memberId })));
});
