import { onTestFinished } from 'vitest';
import { createDevice } from './device';

/** A device that has signed in and synced, and that stops with the test. */
export async function signedInDevice(
  server: { url: string },
  { email, password }: { email: string; password: string },
) {
  const device = createDevice(server.url);
  onTestFinished(() => device.client.stop());
  await device.client.start();
  await device.client.signIn({ email, password });
  await device.client.refresh();
  return device;
}

export const refusalReply = (status: number, headers?: Record<string, string>) =>
  Response.json(
    { error: { code: 'failed', message: `Failed with ${status}` } },
    { status, headers },
  );
