import { fireEvent, screen } from '@testing-library/react-native';
import { press, renderScreen, settle, typeInto } from '@testing/render-screen';
import { sampleAttendance, sampleEvent, samplePnm } from '@/data/testing/samples';
import { Door } from './Door';
import { PnmAttendance } from './PnmAttendance';

const event = sampleEvent();
const [jamie, ava] = [samplePnm(), samplePnm({ firstName: 'Ava', lastName: 'Stone' })];
const rows = { events: [event], pnms: [jamie, ava] };
const SEARCH = 'Name, number or phone';

test('a double tap checks in one PNM, not also the one who moves under the thumb', async () => {
  await renderScreen(<Door params={{ eventId: event.id }} />, { role: 'active', rows });
  await settle(() => {
    for (const row of screen.getAllByRole('button', { name: /^Check in / })) fireEvent.press(row);
  });
  expect(screen.getByText('1 checked in')).toBeTruthy();
  expect(screen.getByText('Pending')).toBeTruthy();
});

test('tapping someone who is already here says so and leaves them checked in', async () => {
  const attendance = [sampleAttendance({ eventId: event.id, pnmId: jamie.id })];
  const { client } = await renderScreen(<Door params={{ eventId: event.id }} />, {
    rows: { ...rows, attendance },
  });
  await typeInto(SEARCH, 'jam');
  await press(/Jamie Rivers is checked in/);
  expect(screen.getByText('Already checked in')).toBeTruthy();
  expect(screen.queryByLabelText('Clear search')).toBeNull();
  expect(client.calls).toEqual([]);
});

test("attendance is marked and removed on a PNM's page", async () => {
  await renderScreen(<PnmAttendance pnm={jamie} />, { role: 'active', rows });
  await press(/Mark attendance/);
  await press(/Open house/);
  expect(screen.getByText('Events attended · 1')).toBeTruthy();
  await press('Remove attendance at Open house');
  expect(screen.getByText('Events attended · 0')).toBeTruthy();
});
