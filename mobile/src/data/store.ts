import type { User } from '@chapter/domain/accounts/schema';
import type { Delta } from '@chapter/domain/sync/delta';
import {
  configureStore,
  createAction,
  createSlice,
  type PayloadAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { OutboxItem } from './outbox-item';
import { applyChanges, EMPTY_TABLES, type Tables } from './tables';

export interface Confirmed {
  /** Null when the tables are empty or incomplete, so that the next pull is a full one. */
  cursor: string | null;
  tables: Tables;
}

export interface SessionState {
  status: 'starting' | 'signedOut' | 'signedIn';
  user: User | null;
  memberId: string | null;
  /** Why the last attempt to load failed. */
  error: string | null;
  /** Why the user is back at Sign in or Chapter setup without having asked to be. */
  notice: string | null;
}

export const membershipClosed = createAction('membership/closed');
export const cacheLoaded = createAction<Confirmed>('confirmed/cacheLoaded');
export const deltaReceived = createAction<Omit<Delta, 'more'>>('confirmed/deltaReceived');
export const valuesStored = createAction<(readonly [string, unknown])[]>('stored/valuesStored');

const NOTHING_CONFIRMED: Confirmed = { cursor: null, tables: EMPTY_TABLES };

// Not a slice, because Immer would walk and freeze every row of a table.
function confirmed(state = NOTHING_CONFIRMED, action: UnknownAction): Confirmed {
  if (membershipClosed.match(action)) return NOTHING_CONFIRMED;
  if (cacheLoaded.match(action)) return action.payload;
  if (!deltaReceived.match(action)) return state;
  const { cursor, reset, changes } = action.payload;
  return { cursor, tables: applyChanges(reset ? EMPTY_TABLES : state.tables, changes) };
}

function stored(state: ReadonlyMap<string, unknown> = new Map(), action: UnknownAction) {
  if (membershipClosed.match(action)) return new Map<string, unknown>();
  return valuesStored.match(action) ? new Map([...state, ...action.payload]) : state;
}

export const itemsSaved = createAction<OutboxItem[]>('outbox/itemsSaved');
export const itemRemoved = createAction<string>('outbox/itemRemoved');

function outbox(state: readonly OutboxItem[] = [], action: UnknownAction): readonly OutboxItem[] {
  if (membershipClosed.match(action)) return [];
  if (itemRemoved.match(action)) return state.filter(({ clientId }) => clientId !== action.payload);
  if (!itemsSaved.match(action) || action.payload.length === 0) return state;
  const latest = new Map([...state, ...action.payload].map((item) => [item.clientId, item]));
  return [...latest.values()].sort((a, b) => a.order - b.order);
}

const STARTING: SessionState = {
  status: 'starting',
  user: null,
  memberId: null,
  error: null,
  notice: null,
};

const session = createSlice({
  name: 'session',
  initialState: STARTING,
  reducers: {
    signedOut: (_, { payload: notice }: PayloadAction<string | null>): SessionState => ({
      ...STARTING,
      status: 'signedOut',
      notice,
    }),
    sessionChanged(state, { payload }: PayloadAction<Partial<SessionState>>) {
      Object.assign(state, payload);
    },
  },
});
export const { signedOut, sessionChanged } = session.actions;

const connection = createSlice({
  name: 'connection',
  initialState: { online: true },
  reducers: {
    onlineChanged(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
  },
});
export const { onlineChanged } = connection.actions;

export const createStore = () =>
  configureStore({
    reducer: {
      confirmed,
      outbox,
      stored,
      session: session.reducer,
      connection: connection.reducer,
    },
    // The development checks read the whole state on every action.
    middleware: (standard) => standard({ immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });

export type Store = ReturnType<typeof createStore>;
export type State = ReturnType<Store['getState']>;
