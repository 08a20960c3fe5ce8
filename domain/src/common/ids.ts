/**
 * Turns a random UUID into one of version 7, which starts with the time. Rows with such ids sit
 * side by side in an index, so a commit of several writes fewer pages.
 */
export function timeOrdered(randomUuid: string, milliseconds: number): string {
  const time = milliseconds.toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUuid.slice(15)}`;
}
