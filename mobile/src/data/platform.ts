/** Text by key, kept across restarts. */
export interface KeyValueStorage {
  keys(): Promise<readonly string[]>;
  read(keys: readonly string[]): Promise<(string | null)[]>;
  /** In order, stopping at a failure. Where tabs share the storage, all or nothing. */
  write(entries: readonly (readonly [key: string, value: string])[]): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
}

/** Holds one secret. */
export interface TokenStore {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  remove(): Promise<void>;
}

export type Cancel = () => void;

export interface Clock {
  now(): number;
  after(ms: number, run: () => void): Cancel;
}

/** Everything that the data layer needs from a phone, a browser or a test. */
export interface Platform {
  serverUrl: string;
  fetch(url: string, init: RequestInit): Promise<Response>;
  WebSocket: new (
    url: string,
  ) => Pick<WebSocket, 'send' | 'close' | 'onopen' | 'onmessage' | 'onclose' | 'onerror'>;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  newId(): string;
  clock: Clock;
  random(): number;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};
