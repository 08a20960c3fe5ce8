import { describe, expect, test } from 'vitest';
import { serverForFile } from '../../testing/suite';
import { Reader } from './reader';

const server = await serverForFile();
const { db, write, listings } = server.services;

const stored = (chapterId) => new Reader(db, chapterId, null).list('pnms', {}, 'createdAt');

describe('the kept list of PNMs', () => {
  test('follows additions, edits, ratings and deletions', async () => {
    const { chapter, admin, active, addPnm } = await server.newChapter();
    const [first, second] = [await addPnm(), await addPnm({ firstName: 'Sam' })];
    for (const change of [
      () => addPnm({ firstName: 'Noor' }),
      () => admin.patch(`/pnms/${first.id}`, { major: 'Nursing' }),
      () => active.post('/notes', { pnmId: second.id, rating: 4 }),
      () => admin.post('/tasks', { title: 'Print name tags' }),
      () => admin.delete(`/pnms/${first.id}`),
    ]) {
      await change();
      expect(await active.get('/pnms')).toEqual(await stored(chapter.id));
    }
  });

  test('is right after more changes than it catches up on one by one', async () => {
    const { chapter, admin, addPnm } = await server.newChapter();
    await addPnm();
    const [pnm] = await admin.get('/pnms');
    const copies = Array.from({ length: 1200 }, (_, index) => ({
      ...pnm,
      id: `copy${index + 1000}`,
    }));
    await write({ chapterId: chapter.id, apply: (tx) => tx.save('pnms', copies) });
    expect(await admin.get('/pnms')).toHaveLength(1201);
  });

  test('holds nothing from a write that was rolled back', async () => {
    const { chapter, admin, addPnm } = await server.newChapter();
    await addPnm();
    const failing = write({
      chapterId: chapter.id,
      async apply(tx) {
        await tx.update('pnms', {}, (pnm) => ({ ...pnm, firstName: 'Unsaved' }));
        await listings.read(tx, 'pnms');
        throw new Error('Refused');
      },
    });
    await expect(failing).rejects.toThrow('Refused');
    expect(await admin.get('/pnms')).toMatchObject([{ firstName: 'Jamie' }]);
  });

  test('lets PNMs who are added at the same moment find each other', async () => {
    const { addPnm } = await server.newChapter();
    const added = await Promise.all([addPnm(), addPnm(), addPnm()]);
    expect(added.map(({ duplicateIds }) => duplicateIds.length).sort()).toEqual([0, 1, 2]);
  });
});
