import { screen } from '@testing-library/react-native';
import { press, renderScreen, settle, typeInto } from '@testing/render-screen';
import { samplePnm } from '@/data/testing/samples';
import { pickDocument } from '@/device/documents';
import { shareFile } from '@/device/share';
import { ExportSheet } from './ExportSheet';
import { ImportFlow } from './ImportFlow';

jest.mock('@/device/documents', () => ({ pickDocument: jest.fn() }));
jest.mock('@/device/share', () => ({ shareFile: jest.fn() }));

const line = { pnmId: null, reason: null, notes: [], conflicts: [], match: null, question: null };
const report = {
  id: 'import-1',
  ...{ created: 1, updated: 0, unchanged: 0, skipped: 1 },
  rows: [
    { ...line, row: 1, outcome: 'created', name: 'Jamie Rivers' },
    { ...line, row: 2, outcome: 'skipped', name: 'Jake', reason: 'Needs a last name' },
  ],
  columns: [{ header: '', target: 'line', examples: ['Jamie Rivers'] }],
  ...{ headerRow: null, titleRows: [], sheets: [], sheet: 0 },
};

test('pasted lines are previewed, then imported', async () => {
  const { client } = await renderScreen(<ImportFlow params={{}} />, { answer: () => report });
  await typeInto(/one person on each line/, 'Jamie Rivers\nJake');
  await press('Preview');
  await settle();
  expect(await screen.findByText('Row 2 · Needs a last name')).toBeTruthy();

  await press('Import 1 row');
  expect(screen.getByText('Imported 1 row')).toBeTruthy();
  expect(client.calls.map(({ path }) => path)).toEqual(['/pnms/import', '/pnms/import']);
});

test('a file over the limit is refused before it is sent', async () => {
  jest.mocked(pickDocument).mockResolvedValue({ name: 'big.csv', file: { size: 11e6 } });
  const { client } = await renderScreen(<ImportFlow params={{}} />);
  await press('Choose a file');
  expect(screen.getByText(/more than 10 MB/)).toBeTruthy();
  expect(client.calls).toEqual([]);
});

describe('the export sheet', () => {
  const pnms = [samplePnm({ id: 'b' }), samplePnm({ id: 'a' })];

  test('asks for the PNMs on show and shares the file', async () => {
    const onClose = jest.fn();
    const { client } = await renderScreen(<ExportSheet pnms={pnms} onClose={onClose} />, {
      answer: () => 'bytes',
    });
    await press('CSV', 'radio');
    await press('Export');
    expect(client.calls).toMatchObject([{ path: '/pnms/export', body: { pnmIds: ['b', 'a'] } }]);
    expect(shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: expect.stringMatching(/PNMs\.csv$/) }),
    );
    expect(onClose).toHaveBeenCalled();
  });

  test('says so when offline', async () => {
    await renderScreen(<ExportSheet pnms={pnms} onClose={jest.fn()} />);
    await press('Export');
    expect(screen.getByText("You're offline")).toBeTruthy();
  });
});
