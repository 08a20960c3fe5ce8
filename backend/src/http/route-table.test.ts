import { readFileSync } from 'node:fs';
import { can, ROLES } from '@chapter/domain/members/roles';
import { format, resolveConfig } from 'prettier';
import { expect, test } from 'vitest';
import { serverForFile } from '../../testing/suite';

const server = await serverForFile();
const MANUAL = new URL('../../../docs/api.md', import.meta.url).pathname;

const lowestRole = (access) =>
  ({ public: 'anyone', account: 'signed in' })[access] ??
  ROLES.findLast((role) => can({ role }, access));

// Run with --update to rewrite the table.
test('the manual lists every route', async () => {
  const rows = server.api.endpoints
    .toSorted((a, b) => a.path.localeCompare(b.path, 'en'))
    .map(
      ({ method, path, access, summary }) =>
        `| \`${method} ${path}\` | ${lowestRole(access)} | ${summary} |`,
    );
  const table = [
    '## Routes',
    '',
    '| Route | From | Does |',
    '|-|-|-|',
    ...rows,
    '',
    'Besides these',
  ].join('\n');
  const manual = readFileSync(MANUAL, 'utf8').replace(/## Routes[^]*Besides these/, () => table);
  await expect(
    await format(manual, { ...(await resolveConfig(MANUAL)), filepath: MANUAL }),
  ).toMatchFileSnapshot(MANUAL);
});
