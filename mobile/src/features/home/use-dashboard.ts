import { countDashboard, type Dashboard } from '@chapter/domain/home/dashboard';
import moment from 'moment';
import { useMemo } from 'react';
import { useChapter, useMe, useRows } from '@/data/hooks';

export function useDashboard(now: number): Dashboard {
  const chapter = useChapter();
  const { id } = useMe();
  const pnms = useRows('pnms');
  const events = useRows('events');
  const tasks = useRows('tasks');
  const votes = useRows('votes');
  return useMemo(() => {
    const sunday = moment(now).startOf('week');
    const week = { from: sunday.toISOString(), to: sunday.add(1, 'week').toISOString() };
    return countDashboard({ chapter, pnms, events, tasks, votes }, id, week);
  }, [chapter, pnms, events, tasks, votes, id, now]);
}
