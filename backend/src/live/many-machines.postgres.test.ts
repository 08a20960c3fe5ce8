import { afterAll, expect, test } from 'vitest';
import { startPostgres } from '../../testing/postgres';
import { installation, startProcess } from '../../testing/process';
import { openSocket, Replica } from '../../testing/replica';

// A cluster of its own, because a test restarts it.
const cluster = startPostgres({ durable: true });
afterAll(cluster.stop);

const PATIENT = { timeout: 40_000, interval: 100 };

async function twoProcesses() {
  const settings = await installation(cluster.url);
  const [a, b] = await Promise.all([startProcess(settings), startProcess(settings)]);
  const chapter = await a.newChapter();
  const onBoth = ({ accessToken }) => [a, b].map((server) => server.caller(accessToken));
  return { ...chapter, a, b, onBoth };
}

const heard = ({ frames }) => frames.flatMap(({ data }) => data.changes ?? []);

test('writes on both reach a socket on one, each once and with no gap', async () => {
  const { b, exec, active, addPnm, onBoth } = await twoProcesses();
  const pnmId = (await addPnm()).id;
  const cache = await Replica.of(active);
  const socket = await openSocket(b, active);

  const notes = Array.from({ length: 60 }, (_, index) => ({
    pnmId,
    rating: 1 + (index % 5),
    clientId: `note-${index}`,
  }));
  await Promise.all(
    notes.flatMap((note) => onBoth(exec).map((caller) => caller.post('/notes', note))),
  );

  const snapshot = await Replica.of(active);
  await expect.poll(() => socket.frames.at(-1).data.cursor, PATIENT).toBe(snapshot.cursor);
  cache.apply(heard(socket));
  expect(cache.rows).toEqual(snapshot.rows);
  expect([snapshot.list('notes').length, snapshot.rows.get(`pnms/${pnmId}`).avgRating]).toEqual([
    60, 3,
  ]);
});

test("both processes' timers close a vote once", async () => {
  const { admin, active, addPnm } = await twoProcesses();
  const pnmId = (await addPnm()).id;
  const closesAt = new Date(Date.now() + 5000).toISOString();
  const { id } = await admin.post('/votes', {
    pnmIds: [pnmId],
    purpose: 'select',
    quorum: 1,
    closesAt,
  });
  await active.post(`/votes/${id}/ballots`, { pnmId, choice: 'yes' });

  await expect.poll(async () => (await admin.get(`/votes/${id}`)).status, PATIENT).toBe('closed');
  expect((await Replica.of(admin)).list('stageChanges')).toMatchObject([
    { toStage: 'Met', byMemberId: null },
  ]);
});

test('a vote that fell due while no process ran closes after the restart', async () => {
  const settings = await installation(cluster.url);
  const first = await startProcess(settings);
  const { admin, addPnm } = await first.newChapter();
  const closesAt = Date.now() + 4000;
  const { id } = await admin.post('/votes', {
    pnmIds: [(await addPnm()).id],
    purpose: 'cut',
    quorum: 1,
    closesAt: new Date(closesAt).toISOString(),
  });
  await first.stop('SIGKILL');
  await expect.poll(() => Date.now() > closesAt, PATIENT).toBe(true);

  const again = (await startProcess(settings)).caller(admin.accessToken);
  await expect.poll(async () => (await again.get(`/votes/${id}`)).status, PATIENT).toBe('closed');
});

test('limits and sign-outs are shared', async () => {
  const { a, b, active, onBoth } = await twoProcesses();
  const guess = (server) =>
    server.caller().send('POST', '/auth/login', { email: active.email, password: 'bad' });
  const guesses = await Promise.all(
    [a, b].flatMap((server) => Array.from({ length: 6 }, () => guess(server))),
  );
  expect(guesses.filter(({ status }) => status === 429)).toHaveLength(2);

  const { closed } = await openSocket(b, active);
  await onBoth(active)[0].post('/auth/logout', { refreshToken: active.refreshToken });
  expect(await closed).toBe(4401);
});

test('both recover when the database restarts', async () => {
  const { b, exec, active, onBoth } = await twoProcesses();
  const socket = await openSocket(b, active);
  cluster.restart();

  for (const [index, caller] of onBoth(exec).entries()) {
    const task = { title: `Task ${index}`, clientId: `task-${index}` };
    await expect
      .poll(async () => (await caller.send('POST', '/tasks', task)).status, PATIENT)
      .toBe(200);
  }
  await expect
    .poll(() => heard(socket).map(({ row }) => row.title), PATIENT)
    .toEqual(['Task 0', 'Task 1']);
}, 120_000);
