import { join } from 'node:path';
import { scratchFolder } from '@chapter/backend/testing/process';
import { Replica } from '@chapter/backend/testing/replica';
import { startServer } from '@chapter/backend/testing/server';
import { backup } from '../../../../backend/src/commands/backup';
import { restore } from '../../../../backend/src/commands/restore';
import { createDevice } from './device';

/** A real backend on a file, one chapter, and three phones that two people each take turns on. */
export async function createWorld() {
  const dataDir = scratchFolder();
  const database = { kind: 'sqlite', file: join(dataDir, 'chapter.db') } as const;
  let server = await startServer({ database });
  const { url } = server;
  const chapter = await server.newChapter();
  const pairs = [
    [chapter.exec, chapter.active],
    [await chapter.join('Noor Haddad', 'exec'), await chapter.join('Wren Pike')],
    [await chapter.join('Talia Cole'), await chapter.join('Mei Tran', 'exec')],
  ];
  const pnm = await chapter.addPnm();
  const channels = await chapter.admin.get('/channels');

  /** A fresh session, so that the world's own calls don't mind expiry or a restore. */
  const as = async ({ email, password }) =>
    server.caller((await server.caller().post('/auth/login', { email, password })).accessToken);

  const phones = pairs.map((users) => {
    const device = createDevice(url);
    const phone = {
      device,
      users,
      user: users[0],
      async signIn(user = phone.user) {
        await device.goOnline();
        await device.client.signIn(user);
        phone.user = user;
        await device.until(() => device.session().phase === 'member');
      },
    };
    return phone;
  });
  for (const phone of phones) await phone.device.client.start().then(() => phone.signIn());

  return {
    phones,
    pnmId: pnm.id,
    eventId: (await chapter.addEvent()).id,
    taskId: (await chapter.addTask({ assigneeIds: pairs.flat().map(({ id }) => id) })).id,
    voteId: (await chapter.admin.post('/votes', { pnmIds: [pnm.id], purpose: 'cut', quorum: 1 }))
      .id,
    channel: (wanted) => channels.find(({ kind }) => kind === wanted).id,
    admin: () => as(chapter.admin),
    snapshot: async (person = chapter.admin) => Replica.of(await as(person)),
    /** Every write carries a mark of its own: a note's or a message's text, or a PNM's last name. */
    marks() {
      const from = (table, mark, by) =>
        server.services.db.selectFrom(table).select([`${mark} as mark`, `${by} as by`]);
      return from('notes', 'text', 'authorId')
        .unionAll(from('messages', 'text', 'senderId'))
        .unionAll(from('pnms', 'lastName', 'createdBy'))
        .execute();
    },
    expireTokens: () => server.skip(16 * 60_000),
    backUp: () => backup({ database }, join(dataDir, 'backup.db')),
    /** `beforeRestoring` sees the data as it stands once the server has stopped taking writes. */
    async restore(beforeRestoring) {
      await server.close();
      server = await startServer({ database });
      await beforeRestoring();
      await server.close();
      await restore({ database, dataDir }, join(dataDir, 'backup.db'));
      server = await startServer({ database, environment: { PORT: new URL(url).port } });
    },
    async close() {
      await Promise.all(phones.map(({ device }) => device.client.stop()));
      await server.close();
    },
  };
}
