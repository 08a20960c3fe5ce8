import { act, renderHook } from '@testing-library/react-native';
import * as z from 'zod';
import { ClientProvider } from './ClientProvider';
import {
  useCan,
  useConnection,
  useIsPending,
  useMe,
  useMembers,
  useNotSent,
  useRefusals,
  useRow,
  useRowsBy,
  useSession,
  useStored,
} from './hooks';
import { notFound } from '@chapter/domain/api/refusal';
import { sampleMember, sampleNote, samplePnm } from './testing/samples';
import { seededClient } from './testing/seeded-client';

const jamie = samplePnm({ formerIds: ['merged-away'], avgRating: 4 });
const ava = samplePnm({ firstName: 'Ava' });
const rows = {
  pnms: [jamie, ava],
  notes: [sampleNote({ pnmId: jamie.id, rating: 4 }), sampleNote({ pnmId: ava.id })],
};

async function draw(useHook, seed = {}) {
  const client = await seededClient({ rows, ...seed });
  const hook = jest.fn(useHook);
  const wrapper = ({ children }) => <ClientProvider client={client}>{children}</ClientProvider>;
  return { client, hook, ...renderHook(hook, { wrapper }) };
}

test('a queued note shows at once, marked pending and counted in the average', async () => {
  const { client, result } = await draw(() => {
    const notes = useRowsBy('notes', 'pnmId', jamie.id);
    const marked = useIsPending('notes', notes.at(-1).id);
    return { marked, average: useRow('pnms', jamie.id).avgRating, ...useConnection() };
  });
  expect(result.current).toMatchObject({ marked: false, average: 4, pending: 0, online: true });
  await act(() => client.queue('addNote', { pnmId: jamie.id, rating: 5 }));
  expect(result.current).toMatchObject({ marked: true, average: 4.5, pending: 1, online: false });
});

test("a note on one PNM doesn't draw another's row again", async () => {
  const { client, hook } = await draw(() => [
    useRow('pnms', ava.id),
    useRowsBy('notes', 'pnmId', ava.id),
  ]);
  await act(() => client.queue('addNote', { pnmId: ava.id, rating: 3 }));
  hook.mockClear();
  await act(() => client.queue('addNote', { pnmId: jamie.id, rating: 5 }));
  expect(hook).not.toHaveBeenCalled();
});

test("a merged PNM's old id finds the survivor", async () => {
  const { result } = await draw(() => useRow('pnms', 'merged-away'));
  expect(result.current).toEqual(jamie);
});

test('members are the current ones, by name, and the role decides what is allowed', async () => {
  const members = [
    sampleMember({ displayName: 'Émile Roy' }),
    sampleMember({ displayName: 'Ada Gone', leftAt: '2027-01-01T00:00:00.000Z' }),
  ];
  const { result } = await draw(
    () => [
      useMembers().map((member) => member.displayName),
      useCan('checkIn'),
      useCan('managePnms'),
    ],
    { role: 'active', rows: { members } },
  );
  expect(result.current).toEqual([['Émile Roy', 'Morgan Hale'], true, false]);
});

test('a refusal is announced, and waits under Not sent until discarded', async () => {
  const heard = jest.fn();
  const { client, result } = await draw(
    () => {
      useRefusals(heard);
      return useNotSent();
    },
    { answer: () => notFound('PNM') },
  );
  await act(async () => {
    const refused = new Promise((resolve) => client.onRefusal(resolve));
    await client.queue('addNote', { pnmId: jamie.id, text: 'Plays bass' });
    await refused;
  });
  expect(heard).toHaveBeenCalledWith('That PNM no longer exists', 'Note on Jamie Rivers');
  expect(result.current).toMatchObject([{ text: 'Plays bass' }]);
  await act(() => result.current[0].discard());
  expect(result.current).toEqual([]);
});

test("a stored value that doesn't fit its schema gives way to the initial one", async () => {
  const schema = z.string();
  const { client, result } = await draw(() => useStored('draft', schema, 'blank'));
  act(() => result.current[1]('Jamie'));
  expect(result.current[0]).toBe('Jamie');
  act(() => client.setValue('draft', 7));
  expect(result.current[0]).toBe('blank');
});

test('a screen that outlives signing out can still draw', async () => {
  const { client, result } = await draw(() => [useSession().phase, useMe().displayName]);
  await act(() => client.signOut());
  expect(result.current).toEqual(['signedOut', 'Morgan Hale']);
});
