import type { UnknownAction } from '@reduxjs/toolkit';
import type { Http } from './http';
import type { Platform } from './platform';
import type { State } from './store';
import type { Lifetime } from './timing';

/** What the parts of an open membership share. After it ends, none reaches the store or server. */
export interface Context {
  platform: Platform;
  lifetime: Lifetime;
  send: Http;
  getState(): State;
  dispatch(action: UnknownAction): void;
}
