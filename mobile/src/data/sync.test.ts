import { serverForFile } from '@chapter/backend/testing/suite';
import { expect, test } from 'vitest';
import { signedInDevice } from './testing/signed-in';

const server = await serverForFile();

async function live() {
  const chapter = await server.newChapter();
  const device = await signedInDevice(server, chapter.exec);
  const first = await chapter.addPnm();
  await expect.poll(() => device.tables().pnms.size).toBe(1);
  await device.client.refresh();
  return { ...chapter, device, first };
}

test("another member's change arrives in a frame and leaves other rows as they were", async () => {
  const { device, addPnm, first } = await live();
  const before = device.tables();
  device.requests.length = 0;
  await addPnm({ firstName: 'Ava' });
  await expect.poll(() => device.tables().pnms.size).toBe(2);
  expect(device.requests).toEqual([]);
  expect(device.tables().members).toBe(before.members);
  expect(device.tables().pnms.get(first.id)).toBe(before.pnms.get(first.id));
});

test('a socket that dies silently is replaced, and what it missed is fetched', async () => {
  const { device, addPnm } = await live();
  const [dead] = device.sockets;
  dead.pause();
  await addPnm({ firstName: 'Ava' });
  await device.until(() => device.tables().pnms.size === 2 && device.sockets.size === 2);
  dead.terminate();
});

test('a slow pull does not undo a frame that overtook it', async () => {
  const { device, admin, exec, first } = await live();
  device.tamper = async (_, forward) => {
    device.tamper = (_, forward) => forward();
    const stale = await forward();
    const framed = new Promise((resolve) =>
      [...device.sockets][0].on('message', (frame) => String(frame).includes('Newer') && resolve()),
    );
    await admin.patch(`/pnms/${first.id}`, { firstName: 'Newer' });
    await framed;
    return stale;
  };
  await device.client.refresh();
  await expect.poll(() => device.tables().pnms.get(first.id).firstName).toBe('Newer');
  expect(device.state().confirmed.cursor).toBe((await exec.get('/sync')).cursor);
});

test('a demotion and then a removal reach a connected device', async () => {
  const { device, admin, exec } = await live();
  await admin.patch(`/members/${exec.id}`, { role: 'active' });
  await expect.poll(() => device.tables().members.get(exec.id).role).toBe('active');
  await admin.delete(`/members/${exec.id}`);
  await expect.poll(() => device.session().phase).toBe('noChapter');
});
