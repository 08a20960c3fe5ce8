import { isDeepStrictEqual } from 'node:util';
import { castBallot } from '@chapter/domain/votes/endpoints';
import { ignore } from '../timing';
import { createWorld } from './fault-world';

/** Without its clientId the backend keeps no receipt for a write. */
function withoutClientId(init) {
  if (typeof init.body === 'string')
    init.body = JSON.stringify({ ...JSON.parse(init.body), clientId: undefined });
}

/**
 * Runs random work and faults, heals the network, and lists every broken promise. The seed fixes
 * the steps; how they interleave with the real network varies.
 */
export async function simulate({ seed, steps, receipts = true }): Promise<string[]> {
  let state = seed * 7919;
  const random = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  const pick = (items) => items[Math.floor(random() * items.length)];
  const world = await createWorld();
  const broken = new Set<string>();
  const queued = new Map();
  const takenBack = new Set();
  /** For each message in the exec channel, everyone who has been an exec since it was sent. */
  const secrets = new Map();

  async function queue({ device, user }, kind, payloadFor) {
    const mark = `w${queued.size}`;
    await device.client.queue(kind, payloadFor(mark)).then(() => queued.set(mark, user.id), ignore);
  }
  const anyPnm = ({ device }) => pick([...device.tables().pnms.keys()]);
  const visit = (phone) => ({ eventId: world.eventId, pnmId: anyPnm(phone) });
  const faults = {
    loseReplies: (forward) => forward().then(() => Promise.reject(new TypeError('Reply lost'))),
    repeat: (forward) => forward().then(forward),
    loginPage: async () => new Response('<h1>Campus Wi-Fi</h1>'),
  };
  const misbehave = (fault) => (phone) => {
    let left = 2;
    phone.device.tamper = (route, forward, init) => {
      if (!receipts) withoutClientId(init);
      return !route.includes('/auth/') && left-- > 0 ? fault(forward) : forward();
    };
  };

  const work = [
    (phone) =>
      queue(phone, 'addNote', (text) => ({ pnmId: anyPnm(phone), text, rating: pick([1, 3, 5]) })),
    (phone) => queue(phone, 'addPnm', (lastName) => ({ firstName: 'Sam', lastName })),
    (phone) =>
      queue(phone, 'sendMessage', (text) => ({
        channelId: pick([world.channel('general'), anyPnm(phone)]),
        text,
      })),
    (phone) =>
      phone.device.client
        .queue(pick(['checkIn', 'checkIn', 'undoCheckIn']), visit(phone))
        .catch(ignore),
    ({ device }) =>
      device.client
        .queue('setTaskStatus', { id: world.taskId, status: pick(['open', 'done']) })
        .catch(ignore),
  ];
  const upsets = [
    ...Object.values(faults).map(misbehave),
    ({ device }) => device.goOffline(),
    ({ device }) => device.goOnline(),
    ({ device }) => device.goOnline(),
    ({ device }) => device.sockets.forEach((socket) => socket.terminate()),
    ({ device }) => device.reopen(),
    () => world.expireTokens(),
    (phone) => phone.signIn(pick(phone.users)),
    ({ device }) =>
      void device.client
        .call(castBallot, {
          params: { id: world.voteId },
          body: { pnmId: world.pnmId, choice: 'yes' },
        })
        .catch(ignore),
    async ({ user }) => {
      const role = pick(['exec', 'active']);
      if (role === 'exec') secrets.forEach((readers) => readers.add(user.id));
      await (await world.admin()).patch(`/members/${user.id}`, { role });
    },
    async () => {
      const admin = await world.admin();
      const text = `secret${secrets.size}`;
      secrets.set(
        text,
        new Set(
          (await admin.get('/members')).filter(({ role }) => role !== 'active').map(({ id }) => id),
        ),
      );
      await admin.post('/messages', { channelId: world.channel('execs'), text });
    },
  ];

  function checkWhatIsHeld() {
    for (const { device, user } of world.phones) {
      const { messages, ballots } = device.tables();
      for (const { text } of messages.values())
        if (secrets.get(text)?.has(user.id) === false) broken.add(`an active holds ${text}`);
      for (const { memberId } of ballots.values())
        if (memberId !== user.id) broken.add("a phone holds another's ballot");
    }
  }

  async function restore() {
    await world.restore(async () =>
      (await world.marks()).forEach(({ mark }) => takenBack.add(mark)),
    );
    for (const { mark } of await world.marks()) takenBack.delete(mark);
    // The restore also brings back earlier roles.
    for (const { id, role } of (await world.snapshot()).list('members'))
      if (role !== 'active') secrets.forEach((readers) => readers.add(id));
    for (const phone of world.phones) await phone.signIn();
  }

  try {
    for (let step = 0; step < steps; step++) {
      if (step === Math.floor(steps * 0.4)) await world.backUp();
      if (step === Math.floor(steps * 0.6)) await restore();
      const phone = pick(world.phones);
      await pick(random() < 0.6 ? work : upsets)(phone);
      phone.device.clock.skip(pick([0, 0, 300, 2000]));
      await new Promise((resolve) => setTimeout(resolve, pick([0, 1, 5])));
      checkWhatIsHeld();
    }

    const notSent = new Map();
    for (const phone of world.phones) {
      for (const user of phone.users) {
        await phone.signIn(user);
        await phone.device.flushed();
        for (const { payload, refusal } of phone.device.state().outbox)
          notSent.set(payload.text ?? payload.lastName, refusal);
      }
    }

    const stored = await world.marks();
    for (const [mark, author] of queued) {
      const copies = stored.filter((copy) => copy.mark === mark);
      if (copies.length > 1) broken.add(`${mark} was stored twice`);
      if (copies.some(({ by }) => by !== author)) broken.add(`${mark} was sent as someone else`);
      if (copies.length === 0 && !notSent.has(mark) && !takenBack.has(mark))
        broken.add(`${mark} was lost`);
      if (copies.length > 0 && notSent.has(mark))
        broken.add(`${mark} was stored, yet is under Not sent: ${notSent.get(mark)}`);
    }
    if (stored.filter(({ mark }) => queued.has(mark)).length < queued.size / 3)
      broken.add('too few writes arrived to prove anything');

    for (const { device, user } of world.phones) {
      const held = () =>
        new Map(
          Object.entries(device.tables()).flatMap(([name, table]) =>
            [...table].map(([id, row]) => [`${name}/${id}`, row]),
          ),
        );
      let converged = false;
      // A vote's turnout follows its ballots by a second or two.
      for (let tries = 0; tries < 100 && !converged; tries++) {
        await new Promise((resolve) => setTimeout(resolve, 50));
        converged = isDeepStrictEqual(held(), (await world.snapshot(user)).rows);
      }
      if (!converged) broken.add(`${user.displayName}'s phone did not converge`);
    }
    return [...broken];
  } finally {
    await world.close();
  }
}
