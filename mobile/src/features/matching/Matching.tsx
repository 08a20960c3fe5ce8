import { useState } from 'react';
import { useRow } from '@/data/hooks';
import type { ScreenProps } from '@/navigation/screen';
import { Page } from '@/ui/Page';
import { Segmented } from '@/ui/Segmented';
import { Crowd } from './Crowd';
import { MyMatches } from './MyMatches';
import { PnmMatches } from './PnmMatches';
import { PnmSubject } from './Subject';

const VIEWS = [
  { value: 'mine', label: 'For me' },
  { value: 'pnm', label: 'A PNM' },
  { value: 'actives', label: 'An event' },
  { value: 'groups', label: 'Groups' },
] as const;

function ChosenPnm({ pnmId }: { pnmId?: string }) {
  const pnm = useRow('pnms', pnmId);
  return (
    <>
      <PnmSubject pnm={pnm} />
      {pnm && <PnmMatches whole pnm={pnm} />}
    </>
  );
}

export function Matching({ params: { pnmId, eventId } }: ScreenProps<'Matching'>) {
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>(
    pnmId ? 'pnm' : eventId ? 'actives' : 'mine',
  );
  const isCrowd = view === 'actives' || view === 'groups';
  return (
    <Page
      title={view === 'mine' ? 'PNMs for me' : 'Matching'}
      scroll={!isCrowd}
      toolbar={<Segmented label="Match for" options={VIEWS} value={view} onChange={setView} />}
    >
      {view === 'mine' && <MyMatches />}
      {view === 'pnm' && <ChosenPnm pnmId={pnmId} />}
      {isCrowd && <Crowd view={view} eventId={eventId} />}
    </Page>
  );
}
