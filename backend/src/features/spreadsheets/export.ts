import { fold } from '@chapter/domain/common/fold';
import { compareText } from '@chapter/domain/common/lists';
import type { Pnm } from '@chapter/domain/pnms/schema';
import type { exportAllPnms } from '@chapter/domain/spreadsheets/endpoints';
import { exportRows } from '@chapter/domain/spreadsheets/export';
import { MEDIA_TYPES } from '@chapter/domain/spreadsheets/schema';
import type { TaskCall } from '../../http/handlers';
import type { Reader } from '../../store/reader';
import { requirePnms } from '../pnms/queries';

type ExportCall = Pick<TaskCall<typeof exportAllPnms>, 'query' | 'reply' | 'read'>;

async function everyoneByName(store: Reader): Promise<Pnm[]> {
  return (await store.list('pnms'))
    .map((pnm) => ({ pnm, key: fold(`${pnm.lastName}, ${pnm.firstName}`) }))
    .sort((a, b) => compareText(a.key, b.key))
    .map(({ pnm }) => pnm);
}

export async function sendExport(
  { query: { format }, reply, read }: ExportCall,
  pnmIds?: string[],
): Promise<Buffer> {
  const rows = await read(async (store) => {
    const pnms = await (pnmIds ? requirePnms(store, pnmIds) : everyoneByName(store));
    const members = await store.list('members');
    return exportRows(pnms, new Map(members.map(({ id, displayName }) => [id, displayName])));
  });
  const { writeSpreadsheet } = await import('./write-file');
  const file = await writeSpreadsheet(rows, format);
  reply.type(MEDIA_TYPES[format]);
  reply.header('content-disposition', `attachment; filename="pnms.${format}"`);
  return file;
}
