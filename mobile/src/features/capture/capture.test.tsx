import { press, renderScreen, settle, typeInto } from '@testing/render-screen';
import { fireEvent, screen } from '@testing-library/react-native';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { samplePnm } from '@/data/testing/samples';
import { openSettings } from '@/device/open-url';
import { AddPnm } from './AddPnm';
import { EditPnm } from './EditPnm';

jest.mock('expo-image-picker', () => ({ requestCameraPermissionsAsync: jest.fn() }));
jest.mock('@/device/open-url', () => ({ openSettings: jest.fn() }));

const LINE = 'Type, dictate or paste';

test('a first name alone asks for a last name, and an initial will do', async () => {
  const { client } = await renderScreen(<AddPnm params={{ line: 'Jake' }} />);
  expect(screen.getByText(/An initial will do/)).toBeTruthy();
  await typeInto(LINE, 'Jake R');
  await press('Save');
  expect(client.calls[0].body).toMatchObject({ firstName: 'Jake', lastName: 'R' });
});

test('a half-typed phone is faulted only once its field is left', async () => {
  await renderScreen(<AddPnm params={{}} />);
  await typeInto('Phone', '202-55');
  expect(screen.queryByText(/with its area code/)).toBeNull();
  await settle(() => fireEvent(screen.getByLabelText('Phone'), 'blur'));
  expect(screen.getByText(/with its area code/)).toBeTruthy();
});

test('a denied camera offers Settings, and the profile still saves', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  const { client } = await renderScreen(<AddPnm params={{ line: 'Ava Stone' }} />);
  await press('Add photo');
  await press(/Take photo/);
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();
  await press('Save');
  expect(client.store.getState().outbox.map(({ kind }) => kind)).toEqual(['addPnm']);
});

test('an edit sends only what changed', async () => {
  const pnms = [samplePnm({ id: 'p1', gpa: 3.4, interests: ['Golf'] })];
  const { client } = await renderScreen(<EditPnm params={{ id: 'p1' }} />, { rows: { pnms } });
  await typeInto('Major', 'Biology');
  await press('Save');
  expect(client.calls[0].body).toEqual({ major: 'Biology', clientId: expect.any(String) });
});
