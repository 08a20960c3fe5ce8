import { isPending } from './outbox-item';
import type { State } from './store';
import { actorIn } from './view';

export type Phase = 'starting' | 'signedOut' | 'noChapter' | 'loading' | 'member';

function phaseOf(state: State): Phase {
  const { status, user, memberId } = state.session;
  if (status !== 'signedIn') return status;
  if (user && memberId === null) return 'noChapter';
  return actorIn(state) ? 'member' : 'loading';
}

export function selectSession(state: State) {
  const { user, error, notice } = state.session;
  const phase = phaseOf(state);
  return { phase, user, notice, error: phase === 'loading' ? error : null };
}

export function selectConnection({ connection, outbox }: State) {
  const pending = outbox.filter(isPending).length;
  return { online: connection.online, pending, notSent: outbox.length - pending };
}
