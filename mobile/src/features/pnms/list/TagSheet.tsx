import { fold } from '@chapter/domain/common/fold';
import { tags } from '@chapter/domain/pnms/fields';
import { countTags } from '@chapter/domain/pnms/listing';
import type { Pnm } from '@chapter/domain/pnms/schema';
import { useMemo, useState } from 'react';
import { useRows } from '@/data/hooks';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { ChipRow } from '@/ui/ChipRow';
import { Input } from '@/ui/form/Input';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { nameOrCount } from '../describe';

const MOST_SUGGESTED = 8;

interface TagSheetProps {
  pnms: readonly Pnm[];
  onAdd(tag: string): Promise<boolean>;
  onRemove(tag: string): Promise<boolean>;
  onClose(): void;
}

export function TagSheet({ pnms, onAdd, onRemove, onClose }: TagSheetProps) {
  const everyone = useRows('pnms');
  const known = useMemo(() => countTags(everyone).map(({ name }) => name), [everyone]);
  const carried = useMemo(() => countTags(pnms), [pnms]);
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();

  async function add(text: string) {
    const parsed = tags.safeParse([text]);
    const tag = parsed.data?.[0];
    if (!tag) return setError(parsed.error?.issues[0]?.message ?? 'Type a tag');
    // The chapter's own spelling, so that "legacy" doesn't sit beside "Legacy".
    if (await onAdd(known.find((name) => fold(name) === fold(tag)) ?? tag)) onClose();
  }

  return (
    <Sheet
      visible
      title={`Tag ${nameOrCount(pnms)}`}
      onClose={onClose}
      actions={<Button label="Add tag" grow onPress={() => add(typed)} />}
    >
      <Input
        label="Tag"
        autoFocus
        value={typed}
        error={error}
        onChangeText={(text) => {
          setTyped(text);
          setError(undefined);
        }}
        onSubmitEditing={() => add(typed)}
        suggestions={known
          .filter((name) => fold(name).includes(fold(typed)))
          .slice(0, MOST_SUGGESTED)}
        onSuggestion={add}
      />
      {carried.length > 0 && (
        <Section title="Take a tag off">
          <ChipRow wrap>
            {carried.map(({ name }) => (
              <Chip key={name} label={name} onRemove={() => onRemove(name)} />
            ))}
          </ChipRow>
        </Section>
      )}
    </Sheet>
  );
}
