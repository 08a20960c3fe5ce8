import type { Conflict } from '@chapter/domain/duplicates/conflicts';
import type { Pnm } from '@chapter/domain/pnms/schema';
import { useTable } from '@/data/hooks';
import { Tick } from '@/ui/Checkbox';
import { Card } from '@/ui/Card';
import { Inline, Stack } from '@/ui/Layout';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { PnmAvatar } from '../photos/PnmAvatar';

const SIDES = ['survivor', 'other'] as const;
type Side = (typeof SIDES)[number];

interface ConflictChoiceProps {
  conflict: Conflict;
  profiles: Record<Side, Pnm>;
  picked: Side;
  onPick(side: Side): void;
}

/** The two values of one field, of which the merged profile takes one. */
export function ConflictChoice({ conflict, profiles, picked, onPick }: ConflictChoiceProps) {
  const members = useTable('members');
  const { field, label } = conflict;

  function wording(side: Side): string {
    const value = side === 'survivor' ? conflict.a : conflict.b;
    if (field === 'photoUrl') return side === 'survivor' ? 'First photo' : 'Second photo';
    if (field === 'pointPersonId') return members.get(String(value))?.displayName ?? 'A member';
    return field === 'gpa' ? Number(value).toFixed(2) : String(value);
  }

  return (
    <Stack gap="xs" role="radiogroup" aria-label={label}>
      <Text variant="label">{label}</Text>
      <Card rows>
        {SIDES.map((side) => (
          <Tap
            key={side}
            role="radio"
            aria-checked={side === picked}
            label={wording(side)}
            onPress={() => onPick(side)}
          >
            <Inline gap="md" padding="md">
              <Tick checked={side === picked} />
              {field === 'photoUrl' && <PnmAvatar pnm={profiles[side]} size={72} />}
              <Stack grow>
                <Text variant="strong">{wording(side)}</Text>
              </Stack>
            </Inline>
          </Tap>
        ))}
      </Card>
    </Stack>
  );
}
