import { MAX_BYTES, tooManyBytes } from '@chapter/domain/spreadsheets/table';
import { Unzip, UnzipInflate } from 'fflate';

const MAX_PARTS = 1000;

// Deflate expands at most about a thousandfold, so one step can overshoot the limit by 4 MB.
const STEP_BYTES = 4096;

/** The XML parts of a ZIP file, measured as they inflate, since the sizes it states may be false. */
export function unzipXml(bytes: Buffer): { names: string[]; parts: Map<string, Buffer> } {
  const names: string[] = [];
  const parts = new Map<string, Buffer>();
  let size = 0;
  let failure: Error | null = null;

  const unzip = new Unzip((file) => {
    names.push(file.name);
    if (!/\.(?:xml|rels)$/.test(file.name)) return;
    const chunks: Uint8Array[] = [];
    file.ondata = (error, chunk, isLast) => {
      failure ??= error;
      if (error) return;
      size += chunk.length;
      chunks.push(chunk);
      if (isLast) parts.set(file.name, Buffer.concat(chunks));
    };
    file.start();
  });
  unzip.register(UnzipInflate);

  for (let at = 0; at < bytes.length; at += STEP_BYTES) {
    unzip.push(bytes.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= bytes.length);
    if (failure) throw failure;
    if (size > MAX_BYTES || names.length > MAX_PARTS) throw tooManyBytes();
  }
  return { names, parts };
}
