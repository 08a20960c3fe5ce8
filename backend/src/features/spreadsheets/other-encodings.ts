import { analyse } from 'chardet';
import iconv from 'iconv-lite';

/** Short, because the detector runs each of its thirty recognisers over all of it. */
const SAMPLE_BYTES = 8 * 1024;

/** Unicode, or else the code page that Excel writes in the US: a roster is too short to guess more. */
export function decodeOther(bytes: Buffer): string {
  const unicode = analyse(bytes.subarray(0, SAMPLE_BYTES)).find(
    ({ name, confidence }) => name.startsWith('UTF') && confidence >= 80,
  );
  return iconv.decode(bytes, unicode?.name ?? 'windows-1252');
}
