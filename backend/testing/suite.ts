import { afterAll } from 'vitest';
import { startServer } from './server';

/** One server for a whole test file: `const server = await serverForFile()`. */
export async function serverForFile(options?: Parameters<typeof startServer>[0]) {
  const server = await startServer(options);
  afterAll(server.close);
  return server;
}
