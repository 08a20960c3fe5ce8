import type { TimelineEntry } from '@chapter/domain/notes/timeline';
import { fullName } from '@chapter/domain/pnms/schema';
import { useRow } from '@/data/hooks';
import type { ScreenProps } from '@/navigation/screen';
import { useNavigator } from '@/navigation/use-navigator';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { List } from '@/ui/List';
import { Page } from '@/ui/Page';
import { MissingPnm } from '../pnms/profile/MissingPnm';
import { TimelineItem } from './TimelineItem';
import { useTimeline } from './use-timeline';

const idOf = ({ id }: TimelineEntry) => id;

export function Timeline({ params }: ScreenProps<'Timeline'>) {
  const { backTo } = useNavigator();
  const pnm = useRow('pnms', params.id);
  const { entries, onEdit, editor } = useTimeline(pnm?.id);
  if (!pnm) return <MissingPnm id={params.id} onLeave={() => backTo('Pnms')} />;
  return (
    <Page title="Timeline" subtitle={fullName(pnm)} scroll={false}>
      <List
        items={entries}
        keyOf={idOf}
        renderItem={(entry) => (
          <Card rows>
            <TimelineItem entry={entry} onEdit={onEdit} />
          </Card>
        )}
        empty={
          <EmptyState
            icon="document-text-outline"
            title="No notes yet"
            message={`Write the first on ${pnm.firstName}’s page.`}
          />
        }
      />
      {editor}
    </Page>
  );
}
