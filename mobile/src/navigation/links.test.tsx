import { createLinks, tabRouteName } from './links';
import { SHARED_ROUTES } from './routes';

const links = createLinks(
  new Map(
    Object.entries({
      ...SHARED_ROUTES,
      Join: { path: 'join/:code', title: 'Join', phases: ['noChapter'] },
    }),
  ),
  '/app',
);

const tabOf = (path) => links.stateOf('member', links.placeAt(path)).routes[0].state.routes[0];

describe('links', () => {
  test.each(Object.entries(SHARED_ROUTES).filter(([name]) => name !== 'NotFound'))(
    '%s has an address of its own',
    (name, route) => {
      const path = `/app/${route.path.replace(/:\w+/g, 'a1')}`;
      const place = links.placeAt(path);
      expect(place.name).toBe(name);
      expect(links.pathOf(links.stateOf(route.phases?.[0] ?? 'member', place))).toBe(path);
    },
  );

  test("a link opens above its tab's own screen", () => {
    expect(tabOf('/app/events/e1/door')).toMatchObject({
      name: tabRouteName('Events'),
      state: { routes: [{ name: 'Events' }, { name: 'Door', params: { eventId: 'e1' } }] },
    });
    expect(tabOf('/app/pnms?stage=Met').state.routes).toEqual([
      { name: 'Pnms', params: { stage: 'Met' } },
    ]);
  });

  test("users' text survives the query, and absent parameters stay absent", () => {
    const params = { line: 'Zoë #112 +1 R&B/jazz 100%?' };
    const path = links.pathOf({
      routes: [{ name: 'AddPnm', params: { ...params, eventId: undefined } }],
    });
    expect(links.placeAt(path)).toEqual({ name: 'AddPnm', params });
  });

  test('a key repeated in the query is dropped', () => {
    expect(links.placeAt('/app/pnms?stage=a&stage=b').params).toEqual({});
  });

  test('an unknown address stays in the address bar', () => {
    const state = links.stateOf('member', links.placeAt('/app/no/such/page'));
    expect(links.pathOf(state)).toBe('/app/no/such/page');
  });

  test.each([
    ['signedOut', '/app/join/ABC234', true, '/app/sign-in'],
    ['signedOut', '/app/pnms/p1', true, '/app/sign-in'],
    ['signedOut', '/app/', false, '/app/sign-in'],
    ['noChapter', '/app/join/ABC234', false, '/app/join/ABC234'],
    ['noChapter', '/app/sign-in', false, '/app/setup'],
    ['member', '/app/join/ABC234', false, '/app/'],
  ])('%s opening %s: kept for later is %s, and %s shows', (phase, path, kept, shown) => {
    const place = links.placeAt(path);
    expect(links.isAhead(phase, place)).toBe(kept);
    expect(links.pathOf(links.stateOf(phase, place))).toBe(shown);
  });
});
