import { fullName } from '@chapter/domain/pnms/schema';
import {
  expectImported,
  exportAllPnms,
  exportChosenPnms,
  importPnms,
  listImports,
  undoImport,
} from '@chapter/domain/spreadsheets/endpoints';
import multipart from '@fastify/multipart';
import { theRow } from '../../http/handlers';
import type { Feature } from '../feature';
import { expectAt } from './expected';
import { sendExport } from './export';
import { reactions } from './history';
import { importSpreadsheet } from './import';
import { undo } from './undo';

export const spreadsheets: Feature = {
  reactions,

  async routes(api, services) {
    await api.app.register(multipart);

    api.task(importPnms, (call) => importSpreadsheet(call, services));

    api.read(listImports, ({ store }) => store.list('imports', {}, 'at'));

    api.write(undoImport, {
      apply: ({ tx, params }) => undo(tx, params.id),
      async answer(store, { keptIds, ...counts }) {
        const kept = await store.list('pnms', { id: keptIds }, 'lastName');
        return { ...counts, kept: kept.map((pnm) => ({ pnmId: pnm.id, name: fullName(pnm) })) };
      },
    });

    api.write(expectImported, {
      apply: ({ tx, params, body }) => expectAt(tx, params.id, body.eventId),
      answer: theRow('events'),
    });

    api.task(exportAllPnms, (call) => sendExport(call));
    api.task(exportChosenPnms, (call) => sendExport(call, call.body.pnmIds));
  },
};
