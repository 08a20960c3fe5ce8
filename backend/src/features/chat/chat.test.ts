import { expect, test } from 'vitest';
import { openSocket, Replica } from '../../../testing/replica';
import { serverForFile } from '../../../testing/suite';

const server = await serverForFile();

async function chapterWithChannels() {
  const chapter = await server.newChapter();
  const channels = await chapter.admin.get('/channels');
  return { ...chapter, ...Object.fromEntries(channels.map(({ kind, id }) => [kind, id])) };
}

test('a message sent over the socket is acknowledged, stored once and heard by others', async () => {
  const { exec, active, general } = await chapterWithChannels();
  const [sender, listener] = [await openSocket(server, active), await openSocket(server, exec)];
  const message = { clientId: 'hello', channelId: general, text: 'Doors at 7' };
  sender.send('message.send', message);
  sender.send('message.send', message);

  await expect
    .poll(() => sender.ofType('ack').map(({ data }) => [data.clientId, data.error]))
    .toEqual([
      ['hello', undefined],
      ['hello', undefined],
    ]);
  const { id } = await active.post('/messages', message);
  expect(await exec.get(`/channels/${general}/messages`)).toMatchObject([
    { ...message, id, senderId: active.id },
  ]);
  await expect
    .poll(() =>
      listener.ofType('message.new').flatMap(({ data }) => data.changes.map((change) => change.id)),
    )
    .toEqual([id]);
});

test('a refused message gets its reason in the ack', async () => {
  const { active, announcements, general } = await chapterWithChannels();
  const { send, ofType } = await openSocket(server, active);
  send('message.send', { clientId: 'a', channelId: announcements, text: 'Hi' });
  send('message.send', { clientId: 'b', channelId: general, text: 'x'.repeat(4001) });
  await expect.poll(() => ofType('ack').map(({ data }) => data.error.status)).toEqual([403, 400]);
});

test('no route, delta or frame gives an active the exec channel, also after a demotion', async () => {
  const { admin, exec, active, execs, general } = await chapterWithChannels();
  const sockets = [await openSocket(server, active), await openSocket(server, exec)];
  await admin.patch(`/members/${exec.id}`, { role: 'active' });
  await admin.post('/messages', { channelId: execs, text: 'Secret' });
  await admin.post('/messages', { channelId: general, text: 'Public' });

  for (const [index, member] of [active, exec].entries()) {
    const { frames } = sockets[index];
    const cache = await Replica.of(member);
    await expect.poll(() => frames.at(-1).data.cursor).toBe(cache.cursor);
    expect(JSON.stringify([frames, [...cache.rows], await member.get('/channels')])).not.toMatch(
      new RegExp(`Secret|${execs}`),
    );
    expect((await member.send('GET', `/channels/${execs}/messages`)).status).toBe(404);
    expect((await member.send('POST', '/messages', { channelId: execs, text: 'Hi' })).status).toBe(
      404,
    );
  }
});

test('phones hold the latest 100 messages, and older ones come in pages', async () => {
  const { active, general } = await chapterWithChannels();
  const cache = await Replica.of(active);
  for (let position = 1; position <= 105; position++)
    await active.post('/messages', { channelId: general, text: String(position) });

  const texts = (messages) => messages.map(({ text }) => Number(text));
  const held = texts((await cache.pull()).list('messages'));
  expect([held.length, Math.min(...held)]).toEqual([100, 6]);
  expect(texts(await active.get(`/channels/${general}/messages?before=6`))).toEqual([
    1, 2, 3, 4, 5,
  ]);
});

test("a PNM's thread starts with its first message, and goes with the PNM", async () => {
  const { admin, active, addPnm } = await chapterWithChannels();
  const { id } = await addPnm();
  expect(await active.get(`/channels/${id}/messages`)).toEqual([]);
  await active.post('/messages', { channelId: id, text: 'Met her' });
  expect(await active.get('/channels')).toContainEqual(
    expect.objectContaining({ id, kind: 'pnm', pnmId: id }),
  );

  await admin.delete(`/pnms/${id}`);
  const cache = await Replica.of(active);
  expect([cache.list('messages'), cache.rows.has(`channels/${id}`)]).toEqual([[], false]);
});

test("deleting a PNM who was given a channel's id leaves the channel", async () => {
  const { exec, general, addPnm } = await chapterWithChannels();
  await exec.post('/messages', { channelId: general, text: 'Hello' });
  await exec.delete(`/pnms/${(await addPnm({ id: general })).id}`);
  expect(await exec.get(`/channels/${general}/messages`)).toHaveLength(1);
});
