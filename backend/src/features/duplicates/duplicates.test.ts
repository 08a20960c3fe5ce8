import { describe, expect, it } from 'vitest';
import { Replica } from '../../../testing/replica';
import { serverForFile } from '../../../testing/suite';

const server = await serverForFile();

async function twoProfiles(ours = {}, theirs = {}) {
  const chapter = await server.newChapter();
  const survivor = await chapter.addPnm(ours);
  const other = await chapter.addPnm(theirs);
  const path = `/pnms/${survivor.id}/merge`;
  return {
    ...chapter,
    survivor,
    other,
    merge: (picks?) => chapter.exec.post(path, { otherId: other.id, picks }),
    tryMerge: (otherId = other.id) => chapter.exec.send('POST', path, { otherId }),
    rows: async (collection, person = chapter.admin) => (await Replica.of(person)).list(collection),
  };
}

describe('merging', () => {
  it('takes the picked values, fills blanks and keeps the rest as details', async () => {
    const { merge, other, rows } = await twoProfiles(
      { phone: '202-555-0101', hometown: 'Austin', interests: ['Golf'] },
      { phone: '202-555-0199', hometown: 'Dallas', major: 'Biology', interests: ['Baking'] },
    );
    const merged = await merge({ phone: 'other' });
    expect(merged).toMatchObject({
      phone: '202-555-0199',
      hometown: 'Austin',
      major: 'Biology',
      interests: ['Golf', 'Baking'],
      formerIds: [other.id],
      details: [
        { label: 'Other phone', value: '202-555-0101' },
        { label: 'Other hometown', value: 'Dallas' },
      ],
    });
    expect(merged.updatedAt >= other.updatedAt).toBe(true);
    expect(await rows('pnms')).toEqual([merged]);
  });

  it('keeps the notes, earliest check-in, tasks and history of both', async () => {
    const { merge, survivor, other, rows, admin, active, addEvent, addTask } = await twoProfiles();
    const { id: eventId } = await addEvent({ expectedPnmIds: [other.id] });
    const earliest = new Date(Date.now() - 60_000).toISOString();
    await active.post('/attendance', { eventId, pnmId: survivor.id });
    await active.post('/attendance', { eventId, pnmId: other.id, checkedInAt: earliest });
    await active.post('/notes', { pnmId: survivor.id, rating: 4 });
    await admin.post('/notes', { pnmId: other.id, rating: 5 });
    await addTask({ pnmId: other.id });
    await admin.patch(`/pnms/${other.id}`, { stage: 'Met' });

    expect(await merge()).toMatchObject({ avgRating: 4.5, stage: 'New' });
    const pnmId = survivor.id;
    expect(await rows('notes')).toMatchObject([{ pnmId }, { pnmId }]);
    expect(await rows('attendance')).toMatchObject([{ pnmId, checkedInAt: earliest }]);
    expect(await rows('tasks')).toMatchObject([{ pnmId }]);
    expect(await rows('stageChanges')).toMatchObject([{ pnmId, toStage: 'Met' }]);
    expect(await rows('events')).toMatchObject([{ expectedPnmIds: [pnmId] }]);
  });

  it("logs taking the other's stage as a move", async () => {
    const { merge, rows, exec } = await twoProfiles({}, { stage: 'Final round' });
    expect((await merge({ stage: 'other' })).stage).toBe('Final round');
    expect(await rows('stageChanges')).toMatchObject([
      { fromStage: 'New', toStage: 'Final round', byMemberId: exec.id },
    ]);
  });

  it('refuses to make a profile too full to edit, and changes nothing', async () => {
    const details = (label) =>
      Array.from({ length: 31 }, (_, index) => ({ label, value: String(index) }));
    const { tryMerge, rows } = await twoProfiles(
      { details: details('Ours') },
      { details: details('Theirs') },
    );
    const before = await rows('pnms');
    expect((await tryMerge()).body.error).toMatchObject({
      code: 'profile_full',
      message: 'Together they have 62 details and a profile holds 60. Remove 2 first',
    });
    expect(await rows('pnms')).toEqual(before);
  });

  it('is refused whole during an open vote', async () => {
    const { tryMerge, rows, other, admin } = await twoProfiles({}, { major: 'Biology' });
    await admin.post('/votes', { pnmIds: [other.id], purpose: 'select', quorum: 1 });
    const before = await rows('pnms');
    expect((await tryMerge()).body.error.code).toBe('open_vote');
    expect(await rows('pnms')).toEqual(before);
  });

  it('refuses a profile with itself, and a merge that is already done', async () => {
    const { merge, tryMerge, survivor } = await twoProfiles();
    expect((await tryMerge(survivor.id)).status).toBe(400);
    await merge();
    expect((await tryMerge()).body.error.code).toBe('already_merged');
  });
});

describe('a late write to the merged-away id', () => {
  it('lands a note and a check-in on the survivor, even after a second merge', async () => {
    const { merge, survivor, other, active, exec, addPnm, addEvent } = await twoProfiles();
    await merge();
    const last = await addPnm();
    await exec.post(`/pnms/${last.id}/merge`, { otherId: survivor.id });

    const { id: eventId } = await addEvent();
    expect((await active.post('/notes', { pnmId: other.id, rating: 3 })).pnmId).toBe(last.id);
    expect((await active.post('/attendance', { eventId, pnmId: other.id })).pnmId).toBe(last.id);
    expect(await active.get(`/pnms/${other.id}`)).toMatchObject({ id: last.id, avgRating: 3 });
  });

  it('only fills blanks when it is an edit, and keeps what differs as a detail', async () => {
    const { merge, survivor, other, exec } = await twoProfiles({ hometown: 'Austin', gpa: 3.4 });
    await merge();
    const edit = { hometown: 'Dallas', major: 'Biology', gpa: null, stage: 'Cut' };
    expect(await exec.patch(`/pnms/${other.id}`, edit)).toMatchObject({
      id: survivor.id,
      hometown: 'Austin',
      major: 'Biology',
      gpa: 3.4,
      stage: 'New',
      details: [{ value: 'Dallas' }],
    });
  });

  it('does nothing when it is a delete', async () => {
    const { merge, other, exec, rows } = await twoProfiles();
    const merged = await merge();
    await exec.delete(`/pnms/${other.id}`);
    expect(await rows('pnms')).toEqual([merged]);
  });
});

describe('"not the same"', () => {
  it('is kept once whichever way round it is said, and only execs get it', async () => {
    const { survivor, other, exec, active, rows } = await twoProfiles();
    const ruling = await exec.post('/distinct-pairs', { pnmId: survivor.id, otherId: other.id });
    await exec.post('/distinct-pairs', { pnmId: other.id, otherId: survivor.id });
    expect(await rows('distinctPairs', exec)).toEqual([ruling]);
    expect(await rows('distinctPairs', active)).toEqual([]);
  });

  it('follows a merge, and goes with a deleted PNM', async () => {
    const { merge, survivor, other, exec, addPnm, rows } = await twoProfiles();
    const third = await addPnm();
    await exec.post('/distinct-pairs', { pnmId: survivor.id, otherId: other.id });
    await exec.post('/distinct-pairs', { pnmId: other.id, otherId: third.id });
    await merge();
    expect(await rows('distinctPairs')).toMatchObject([{ pnmId: survivor.id, otherId: third.id }]);
    await exec.delete(`/pnms/${third.id}`);
    expect(await rows('distinctPairs')).toEqual([]);
  });
});
