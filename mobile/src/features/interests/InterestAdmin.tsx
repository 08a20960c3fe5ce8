import { useState } from 'react';
import { Page } from '@/ui/Page';
import { Segmented } from '@/ui/Segmented';
import { Gaps } from './Gaps';
import { Vocabulary } from './Vocabulary';

const VIEWS = [
  { value: 'gaps', label: 'Still missing' },
  { value: 'vocabulary', label: 'All interests' },
] as const;

export function InterestAdmin() {
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('gaps');
  return (
    <Page
      title="Interests"
      scroll={false}
      toolbar={<Segmented label="Show" options={VIEWS} value={view} onChange={setView} />}
    >
      {view === 'gaps' ? <Gaps /> : <Vocabulary />}
    </Page>
  );
}
