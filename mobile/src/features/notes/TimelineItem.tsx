import { mayDeleteNote, mayEditNote, type Note } from '@chapter/domain/notes/schema';
import { isNote, type TimelineEntry } from '@chapter/domain/notes/timeline';
import type { StageChange } from '@chapter/domain/pnms/schema';
import { memo } from 'react';
import { useChapter, useClient, useIsPending, useMe, useRow } from '@/data/hooks';
import { Avatar } from '@/ui/Avatar';
import { useFeedback } from '@/ui/feedback';
import { formatWhen, joinFacts } from '@/ui/format';
import { IconButton } from '@/ui/IconButton';
import { Inline, Stack } from '@/ui/Layout';
import { Meta } from '@/ui/Meta';
import { PendingMark } from '@/ui/PendingMark';
import { Row } from '@/ui/Row';
import { Stars } from '@/ui/Stars';
import { Text } from '@/ui/Text';
import { stageHue } from '../pnms/stage-hue';

interface TimelineItemProps {
  entry: TimelineEntry;
  onEdit(note: Note): void;
}

export const TimelineItem = memo(function TimelineItem({ entry, onEdit }: TimelineItemProps) {
  return isNote(entry) ? <NoteItem note={entry} onEdit={onEdit} /> : <MoveItem move={entry} />;
});

function MoveItem({ move }: { move: StageChange }) {
  const mover = useRow('members', move.byMemberId);
  return (
    <Row
      compact
      lines={2}
      icon="flag"
      hue={stageHue(useChapter().pnmStages, move.toStage)}
      title={`${move.fromStage} → ${move.toStage}`}
      subtitle={joinFacts(move.byMemberId ? mover?.displayName : 'By vote', formatWhen(move.at))}
    />
  );
}

function NoteItem({ note, onEdit }: { note: Note; onEdit(note: Note): void }) {
  const client = useClient();
  const { confirm, attempt } = useFeedback();
  const me = useMe();
  const author = useRow('members', note.authorId)?.displayName ?? 'Former member';
  const pending = useIsPending('notes', note.id);

  async function remove() {
    if (await confirm({ title: 'Delete this note?', action: 'Delete', danger: true }))
      await attempt(() => client.queue('deleteNote', { id: note.id }), 'Note deleted');
  }

  return (
    <Stack gap="xs" padding="md" role="article" aria-label={`Note by ${author}`}>
      <Inline gap="none">
        <Inline gap="md" grow>
          <Avatar name={author} size={36} />
          <Stack gap="none" grow>
            <Text variant="strong" numberOfLines={1}>
              {author}
            </Text>
            <Inline wrap gap="xs">
              {note.rating !== null && <Stars value={note.rating} size={12} />}
              {pending ? <PendingMark /> : <Text variant="meta">{formatWhen(note.createdAt)}</Text>}
            </Inline>
          </Stack>
        </Inline>
        {mayEditNote(me, note) && (
          <IconButton
            icon="create-outline"
            label="Edit note"
            variant="plain"
            color="muted"
            onPress={() => onEdit(note)}
          />
        )}
        {mayDeleteNote(me, note) && (
          <IconButton
            icon="trash-outline"
            label="Delete note"
            variant="plain"
            color="muted"
            onPress={remove}
          />
        )}
      </Inline>
      {note.text ? (
        <Text variant="secondary" color="text" selectable>
          {note.text}
        </Text>
      ) : null}
      {note.suggestedInterests.length > 0 && (
        <Meta
          icon="heart-outline"
          text={`Heard about ${note.suggestedInterests.join(', ')}`}
          lines={3}
        />
      )}
    </Stack>
  );
}
