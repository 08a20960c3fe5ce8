export type PushPermission = 'granted' | 'denied';

export interface PushService {
  /** Settles whether anything but badges may be shown. */
  register(): Promise<PushPermission>;
  send(memberId: string, title: string, body: string): Promise<void>;
}

interface LocalPushParts {
  readPermission(): PushPermission;
  raiseBadge(): void;
}

/** Needs no vendor: it raises the in-app badge and, with permission, writes to the console. */
export function createLocalPush({ readPermission, raiseBadge }: LocalPushParts): PushService {
  let permission: PushPermission = 'denied';
  return {
    register: async () => (permission = readPermission()),
    async send(memberId, title, body) {
      raiseBadge();
      if (permission === 'granted') console.info('[push] to %s: %s: %s', memberId, title, body);
    },
  };
}
