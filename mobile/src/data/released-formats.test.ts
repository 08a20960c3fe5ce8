import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { scratchFolder } from '@chapter/backend/testing/process';
import { Replica } from '@chapter/backend/testing/replica';
import { startServer } from '@chapter/backend/testing/server';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createDevice } from './testing/device';

const ADMIN = { email: 'admin@example.edu', password: 'rush-week' };

// A release's fixtures never change. They hold an invented chapter, all that its admin could see,
// and her outbox with one write of every kind.
describe.each(['1.0.0'])('what release %s stored', (release) => {
  const fixture = (name) =>
    readFileSync(new URL(`../../../backend/testing/fixtures/${release}/${name}`, import.meta.url));

  async function openDatabase() {
    const file = join(scratchFolder(), 'chapter.db');
    writeFileSync(file, gunzipSync(fixture('chapter.db.gz')));
    const server = await startServer({ database: { kind: 'sqlite', file } });
    onTestFinished(server.close);
    return {
      server,
      admin: server.caller((await server.caller().post('/auth/login', ADMIN)).accessToken),
    };
  }

  test('its database opens whole', async () => {
    const { admin } = await openDatabase();
    const held = await Replica.of(admin);
    expect(Object.fromEntries(held.rows)).toMatchObject(
      JSON.parse(gunzipSync(fixture('admin-rows.json.gz'))),
    );
    expect(
      (await admin.send('GET', held.list('pnms').find(({ photoUrl }) => photoUrl).photoUrl)).status,
    ).toBe(200);
  });

  test('its outbox is sent whole', async () => {
    const { server, admin } = await openDatabase();
    const device = createDevice(server.url);
    onTestFinished(() => device.client.stop());
    await device.disk.storage.write(
      Object.entries(JSON.parse(fixture('outbox.json'))).map(([key, value]) => [
        server.url + key,
        value,
      ]),
    );
    await device.client.start();
    await device.client.signIn(ADMIN);
    await device.until(
      () => ![...device.disk.storage.entries.keys()].some((key) => key.includes('/outbox/')),
    );
    expect(device.connection().notSent).toBe(0);

    const held = await Replica.of(admin);
    const pnm = held.list('pnms').find(({ firstName }) => firstName === 'Queued');
    expect(pnm).toMatchObject({
      gpa: 3.4,
      interests: ['Golf'],
      avgRating: 5,
      photoUrl: expect.any(String),
    });
    expect(held.list('attendance').filter(({ pnmId }) => pnmId === pnm.id)).toHaveLength(1);
    const texts = [...held.list('notes'), ...held.list('messages')].map(({ text }) => text);
    expect(texts.filter((text) => /offline|^To /.test(text)).sort()).toEqual([
      'Edited offline',
      'Sent offline',
      'Written offline',
    ]);
    expect(held.list('tasks').find(({ title }) => title === 'Order bid day shirts').status).toBe(
      'done',
    );
  });
});
