import { EventEmitter } from 'node:events';

export interface Signal {
  chapterId: string;
  /** A session has ended, so the chapter's sockets must be checked again. */
  accessChanged?: boolean;
}

/** Carries "this chapter moved". It holds no data, so a lost signal only delays a delta. */
export interface Bus {
  publish(signal: Signal): void;
  subscribe(listener: (signal: Signal) => void): void;
  close(): Promise<void>;
}

export function localBus(): Bus {
  const emitter = new EventEmitter<{ signal: [Signal] }>();
  return {
    publish: (signal) => emitter.emit('signal', signal),
    subscribe: (listener) => emitter.on('signal', listener),
    close: async () => void emitter.removeAllListeners(),
  };
}
