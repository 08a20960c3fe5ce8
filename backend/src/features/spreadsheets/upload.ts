import { invalid, parseOrRefuse } from '@chapter/domain/api/refusal';
import {
  importedFileName,
  importOptions,
  type ImportOptions,
} from '@chapter/domain/spreadsheets/schema';
import { MAX_BYTES, tooManyBytes } from '@chapter/domain/spreadsheets/table';
import type { FastifyRequest } from 'fastify';

export interface Upload {
  bytes: Buffer;
  fileName: string;
  options: ImportOptions;
  clientId: unknown;
}

const LIMITS = { files: 1, fields: 10, fileSize: MAX_BYTES, fieldSize: MAX_BYTES };

const noFile = () => invalid('file', 'Send the spreadsheet as the multipart field "file"');

function optionValue(name: string, value: unknown): unknown {
  try {
    // A field that was sent as application/json arrives parsed.
    return typeof value === 'string' && name !== 'eventId' ? JSON.parse(value) : value;
  } catch {
    throw invalid(name, `${name} must be JSON`);
  }
}

async function readParts(request: FastifyRequest) {
  const fields = new Map<string, unknown>();
  let file: { bytes: Buffer; name: string | undefined } | undefined;
  try {
    for await (const part of request.parts({ limits: LIMITS })) {
      if (part.type === 'field' && part.valueTruncated)
        throw new request.server.multipartErrors.RequestFileTooLargeError();
      if (part.type === 'field') fields.set(part.fieldname, part.value);
      else if (part.fieldname === 'file')
        file = { bytes: await part.toBuffer(), name: part.filename };
      else part.file.resume();
    }
  } catch (error) {
    const isTooLarge = error instanceof request.server.multipartErrors.RequestFileTooLargeError;
    throw isTooLarge ? tooManyBytes() : noFile();
  }
  return { fields, file };
}

export async function readUpload(request: FastifyRequest): Promise<Upload> {
  const { fields, file } = await readParts(request);
  // A phone can't make a file of pasted cells without writing one, so they may come as plain text.
  const pasted = fields.get('text');
  const bytes = file?.bytes ?? (typeof pasted === 'string' ? Buffer.from(pasted) : undefined);
  if (!bytes) throw noFile();
  const given = Object.keys(importOptions.shape).filter((name) => fields.has(name));
  return {
    bytes,
    fileName: importedFileName(file ? (file.name ?? '') : 'Pasted cells'),
    options: parseOrRefuse(
      importOptions,
      Object.fromEntries(given.map((name) => [name, optionValue(name, fields.get(name))])),
    ),
    clientId: fields.get('clientId'),
  };
}
