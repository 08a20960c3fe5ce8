import { randomUUID } from 'node:crypto';

export const PASSWORD = 'correct horse';

/** People who use a server. `connect` gives each their way of delivering a request to it. */
export function peopleAt(connect) {
  /** Calls the API as one person. */
  function caller(accessToken?: string) {
    const deliver = connect();
    const person = {
      accessToken,
      /** Gives the status, headers, body and bytes, whatever they are. */
      async send(method, path, payload?, headers = {}) {
        const authorization = person.accessToken && {
          authorization: `Bearer ${person.accessToken}`,
        };
        const reply = await deliver({
          method,
          path,
          payload,
          headers: { ...authorization, ...headers },
        });
        const text = reply.bytes.toString();
        return {
          ...reply,
          body: String(reply.headers['content-type']).includes('json') ? JSON.parse(text) : text,
        };
      },
      /** Gives the body, and throws on a refusal. */
      async ok(method, path, payload?, headers?) {
        const { status, body } = await person.send(method, path, payload, headers);
        if (status >= 300)
          throw new Error(`${method} ${path} answered ${status}: ${JSON.stringify(body)}`);
        return body;
      },
      get: (path) => person.ok('GET', path),
      post: (path, body = {}) => person.ok('POST', path, body),
      put: (path, body = {}) => person.ok('PUT', path, body),
      patch: (path, body = {}) => person.ok('PATCH', path, body),
      delete: (path, body?) => person.ok('DELETE', path, body),
    };
    return person;
  }

  async function signUp(displayName = 'Riley Park') {
    const email = `${randomUUID()}@example.edu`;
    const person = caller();
    const tokens = await person.post('/auth/register', { displayName, email, password: PASSWORD });
    return Object.assign(person, tokens, { email, password: PASSWORD, displayName });
  }

  /** A chapter with a member in each role. A person's `id` is their member id. */
  async function newChapter() {
    const founder = await signUp('Avery Quinn');
    const chapter = await founder.post('/chapters', {
      name: 'Alpha Test',
      orgType: 'sorority',
      school: 'Example State',
      term: 'Spring 2027',
    });
    const admin = Object.assign(founder, { id: (await founder.get('/me')).member.id });

    async function join(displayName = 'Riley Park', role = 'active') {
      const person = await signUp(displayName);
      const { id } = await person.post('/chapters/join', { inviteCode: chapter.inviteCode });
      if (role !== 'active') await admin.patch(`/members/${id}`, { role });
      return Object.assign(person, { id });
    }

    return {
      chapter,
      admin,
      exec: await join('Elena Ortiz', 'exec'),
      active: await join('Casey Brooks'),
      join,
      addPnm: (fields = {}) =>
        admin.post('/pnms', { firstName: 'Jamie', lastName: 'Rivers', ...fields }),
      /** Starts now and lasts two hours, unless told otherwise. */
      addEvent: (fields = {}) =>
        admin.post('/events', {
          title: 'Open House',
          type: 'open house',
          startAt: new Date().toISOString(),
          endAt: new Date(Date.now() + 7_200_000).toISOString(),
          ...fields,
        }),
      addTask: (fields = {}) => admin.post('/tasks', { title: 'Print name tags', ...fields }),
    };
  }

  return { caller, signUp, newChapter };
}
