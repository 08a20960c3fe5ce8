import * as z from 'zod';
import { endpoint } from '../api/endpoint';
import { ref, refs } from '../common/fields';
import { rushEvent } from '../events/schema';
import { exportFormat, importReport, pastImport, undoReport } from './schema';

export const importPnms = endpoint({
  method: 'POST',
  path: '/pnms/import',
  summary:
    'Import a CSV, TSV or XLSX file, sent as the multipart field "file". The optional fields ' +
    '"mapping", "sheet", "headerRow" and "choices" hold JSON, and "eventId" names an event that expects them',
  access: 'managePnms',
  query: z.object({ preview: z.stringbool('preview must be true or false').optional() }),
  answer: importReport,
});

export const listImports = endpoint({
  method: 'GET',
  path: '/imports',
  summary: 'List the imports, oldest first',
  access: 'managePnms',
  answer: z.array(pastImport),
});

export const undoImport = endpoint({
  method: 'POST',
  path: '/imports/:id/undo',
  summary: 'Take an import back, leaving the PNMs who have been touched since',
  access: 'managePnms',
  answer: undoReport,
});

export const expectImported = endpoint({
  method: 'POST',
  path: '/imports/:id/expected',
  summary: "Add everyone in an import to an event's expected list",
  access: 'manageEvents',
  body: z.object({ eventId: ref }),
  answer: rushEvent,
});

const exportQuery = z.object({ format: exportFormat.default('csv') });
const file = z.unknown().describe('The CSV or XLSX file');

export const exportAllPnms = endpoint({
  method: 'GET',
  path: '/pnms/export',
  summary: 'Download every PNM as CSV or XLSX',
  access: 'exportPnms',
  query: exportQuery,
  answer: file,
});

export const exportChosenPnms = endpoint({
  method: 'POST',
  path: '/pnms/export',
  summary: 'Download these PNMs, in this order, as CSV or XLSX',
  access: 'exportPnms',
  query: exportQuery,
  body: z.object({ pnmIds: refs }),
  answer: file,
});
