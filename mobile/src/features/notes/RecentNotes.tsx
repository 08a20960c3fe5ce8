import { latestOf } from '@chapter/domain/notes/timeline';
import type { Pnm } from '@chapter/domain/pnms/schema';
import { useNavigator } from '@/navigation/use-navigator';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { formatCount } from '@/ui/format';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { TimelineItem } from './TimelineItem';
import { useTimeline } from './use-timeline';

/** The newest of a PNM's notes and stage changes, and the way to the rest. */
export function RecentNotes({ pnm }: { pnm: Pnm }) {
  const { navigate } = useNavigator();
  const { entries, onEdit, editor } = useTimeline(pnm.id);
  const latest = latestOf(entries);
  return (
    <Section title="Timeline" icon="document-text-outline">
      {entries.length === 0 ? (
        <Text variant="secondary">No notes yet. A rating alone is enough to start.</Text>
      ) : (
        <Card rows>
          {latest.map((entry) => (
            <TimelineItem key={entry.id} entry={entry} onEdit={onEdit} />
          ))}
          {entries.length > latest.length && (
            <Button
              label={`See all ${formatCount(entries.length)}`}
              variant="quiet"
              onPress={() => navigate('Timeline', { id: pnm.id })}
            />
          )}
        </Card>
      )}
      {editor}
    </Section>
  );
}
