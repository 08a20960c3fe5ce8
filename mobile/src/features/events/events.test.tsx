import { screen } from '@testing-library/react-native';
import { press, renderScreen, typeInto } from '@testing/render-screen';
import { sampleEvent } from '@/data/testing/samples';
import { EditEvent } from './EditEvent';
import { EventList } from './EventList';
import { EventPage } from './EventPage';

const event = sampleEvent({
  title: 'Taco night',
  startAt: '2090-01-06T19:00:00.000Z',
  endAt: '2090-01-06T21:00:00.000Z',
});
const rows = { events: [event] };

test('the list opens an event', async () => {
  const { opened } = await renderScreen(<EventList params={{}} />, { rows });
  await press(/Taco night/);
  expect(opened).toEqual([{ name: 'Event', params: { id: event.id } }]);
});

test('an active can answer but not edit', async () => {
  await renderScreen(<EventPage params={{ id: event.id }} />, { role: 'active', rows });
  expect(screen.getByRole('button', { name: 'Not going' })).toBeTruthy();
  expect(screen.queryByRole('button', { name: /Edit event|Pick expected PNMs/ })).toBeNull();
});

test('an edit sends only the changed field, and offline it keeps what was typed', async () => {
  const { client, wentBack } = await renderScreen(<EditEvent params={{ id: event.id }} />, {
    rows,
  });
  await typeInto('Location', 'The porch');
  await press('Save event');
  expect(client.calls.map(({ body }) => body)).toEqual([
    { location: 'The porch', clientId: expect.any(String) },
  ]);
  expect(await screen.findByText(/You're offline/)).toBeTruthy();
  expect(wentBack()).toBe(false);
});
