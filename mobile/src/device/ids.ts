import { timeOrdered } from '@chapter/domain/common/ids';
import { getRandomValues } from 'expo-crypto';

/** A version 4 UUID. Browsers withhold `randomUUID` from pages served over plain HTTP. */
function randomUuid(): string {
  const random = getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-vxxx-xxxxxxxxxxxx'.replace(/[xv]/g, (slot, at: number) => {
    const digit = (random[at] ?? 0) % 16;
    return (slot === 'v' ? 8 + (digit % 4) : digit).toString(16);
  });
}

export const newId = (): string => timeOrdered(randomUuid(), Date.now());
