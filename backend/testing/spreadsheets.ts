import { readFileSync } from 'node:fs';
import type { Person } from './server';

export const rosterFile = (name: string): Buffer =>
  readFileSync(new URL(`../src/features/spreadsheets/fixtures/${name}`, import.meta.url));

/** A multipart body that can be sent more than once. Each option travels as JSON. */
export async function upload(content: string | Uint8Array, options = {}) {
  const form = new FormData();
  for (const [name, value] of Object.entries(options)) {
    form.set(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  if (content !== undefined) form.set('file', new Blob([content]), 'roster.csv');
  const encoded = new Response(form);
  return {
    body: Buffer.from(await encoded.arrayBuffer()),
    headers: { 'content-type': encoded.headers.get('content-type') },
  };
}

export async function sendImport(person: Person, content, options = {}, query = '') {
  const { body, headers } = await upload(content, options);
  return person.send('POST', `/pnms/import${query}`, body, headers);
}

/** Gives the report, and throws on a refusal. */
export async function importFile(person: Person, content, options = {}, query = '') {
  const { body, headers } = await upload(content, options);
  return person.ok('POST', `/pnms/import${query}`, body, headers);
}
