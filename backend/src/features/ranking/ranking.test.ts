import { randomUUID } from 'node:crypto';
import Fastify from 'fastify';
import { afterAll, expect, test } from 'vitest';
import { serverForFile } from '../../../testing/suite';

// Stands in for a model's server: it shows what we send and how we take answers and failures.
const prompts = [];
const model = Fastify().post('/v1/chat/completions', async ({ body }, reply) => {
  const prompt = body.messages.at(-1).content;
  prompts.push(prompt);
  return prompt.includes('fail')
    ? reply.status(500).send({})
    : { choices: [{ message: { role: 'assistant', content: ' Warm and funny. ' } }] };
});
const AI_BASE_URL = `${await model.listen({ port: 0, host: '127.0.0.1' })}/v1`;
afterAll(() => model.close());

const server = await serverForFile({ environment: { AI_BASE_URL } });
const weights = { gpa: 1 };

test('ranks everyone not cut, stores nothing until accepted, and never moves a stage', async () => {
  const { exec, addPnm } = await server.newChapter();
  const [low, high] = [
    await addPnm({ gpa: 2.5 }),
    await addPnm({ gpa: 3.9 }),
    await addPnm({ gpa: 4, stage: 'Cut' }),
  ];
  const before = await exec.get('/pnms');
  const ranks = await exec.post('/ai-sort', { weights });
  expect(ranks).toEqual([
    { pnmId: high.id, rank: 1, reason: 'GPA 3.90' },
    { pnmId: low.id, rank: 2, reason: 'GPA 2.50' },
  ]);
  expect(await exec.get('/pnms')).toEqual(before);

  await exec.put('/ai-ranks', { ranks });
  expect(await exec.get(`/pnms/${high.id}`)).toMatchObject({
    aiRank: 1,
    aiReason: 'GPA 3.90',
    stage: 'New',
  });

  await exec.put('/ai-ranks', {
    ranks: await exec.post('/ai-sort', { weights, pnmIds: [low.id] }),
  });
  expect([
    (await exec.get(`/pnms/${low.id}`)).aiRank,
    (await exec.get(`/pnms/${high.id}`)).aiRank,
  ]).toEqual([1, null]);
});

test('takes 500 PNMs, and refuses 501 or no weight', async () => {
  const { chapter, exec, addPnm } = await server.newChapter();
  const pnm = await addPnm();
  await server.services.write({
    chapterId: chapter.id,
    apply: (tx) =>
      tx.save(
        'pnms',
        Array.from({ length: 499 }, () => ({ ...pnm, id: randomUUID() })),
      ),
  });
  expect(await exec.post('/ai-sort', { weights })).toHaveLength(500);
  expect((await exec.send('POST', '/ai-sort', { weights: { gpa: 0 } })).status).toBe(400);
  await addPnm();
  expect(await exec.send('POST', '/ai-sort', { weights })).toMatchObject({
    status: 400,
    body: { error: { message: expect.stringContaining('at most 500') } },
  });
});

test('the sort counts each rater once, and no note without a rating', async () => {
  const { exec, active, addPnm } = await server.newChapter();
  const [liked, doubted, unrated] = [await addPnm(), await addPnm(), await addPnm()];
  for (const [author, { id: pnmId }, rating] of [
    [exec, liked, 5],
    [active, liked, 5],
    [active, liked, 4],
    [exec, doubted, 1],
    [active, doubted, undefined],
    [active, unrated, undefined],
  ])
    await author.post('/notes', { pnmId, rating, text: 'Met at dinner' });
  const weights = { rating: 1, attendance: 0, gpa: 0, interestMatch: 0 };
  expect(await exec.post('/ai-sort', { weights })).toMatchObject([
    { pnmId: liked.id, reason: expect.stringMatching(/rating 4\.\d from 2 members$/) },
    { pnmId: unrated.id, reason: 'Not rated yet' },
    { pnmId: doubted.id, reason: expect.stringMatching(/rating 2\.\d from 1 member$/) },
  ]);
});

test('the model summarises notes without contact details, and the answer says what made it', async () => {
  const { active, addPnm } = await server.newChapter();
  const { id: pnmId } = await addPnm({ interests: ['Golf'] });
  const summary = () => active.get(`/pnms/${pnmId}/summary`);
  expect(await summary()).toEqual({
    madeBy: 'built-in',
    text: 'Not rated yet. Has not been to an event yet. Into Golf.',
  });

  await active.post('/notes', {
    pnmId,
    rating: 4,
    text: 'Funny. Text 202-555-0143 or jamie@example.edu',
  });
  expect([await summary(), await summary()]).toEqual(
    Array(2).fill({ madeBy: 'model', text: 'Warm and funny.' }),
  );
  expect(prompts).toEqual(['- Funny. Text [removed] or [removed]']);

  await active.post('/notes', { pnmId, text: 'fail' });
  expect(await summary()).toMatchObject({
    madeBy: 'built-in',
    text: expect.stringContaining('Rated 4.00 by 1 member'),
  });
});
