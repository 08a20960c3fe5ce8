import { fullName } from '@chapter/domain/pnms/schema';
import { nextUndecided } from '@chapter/domain/votes/rules';
import { CHOICES, type Vote } from '@chapter/domain/votes/schema';
import { useRow } from '@/data/hooks';
import { Button } from '@/ui/Button';
import { joinFacts } from '@/ui/format';
import { IconButton } from '@/ui/IconButton';
import { Inline, Stack } from '@/ui/Layout';
import { Segmented } from '@/ui/Segmented';
import { Text } from '@/ui/Text';
import type { MyChoices } from './use-my-choices';
import { CHOICE_LABELS } from './wording';

interface BallotControlsProps {
  vote: Vote;
  pnmId: string;
  mine: MyChoices;
  onShow(pnmId: string): void;
}

/** Choosing never turns the card, so a second tap can't land on the next PNM. */
export function BallotControls({ vote, pnmId, mine, onShow }: BallotControlsProps) {
  const { pnmIds } = vote;
  const pnm = useRow('pnms', pnmId);
  const name = pnm ? fullName(pnm) : 'this PNM';
  const choice = mine.choices.get(pnmId);
  const at = pnmIds.indexOf(pnmId);
  const previous = pnmIds[at - 1];
  const next = pnmIds[at + 1] ?? nextUndecided(pnmIds, mine.choices, pnmId);
  const saved = mine.sending.has(pnmId) ? 'Saving…' : 'Saved';
  const state = choice ? saved : 'Not voted yet';

  return (
    <Stack gap="sm" grow>
      <Text variant="label" center numberOfLines={1} aria-live="polite">
        {joinFacts(name, state)}
      </Text>
      <Segmented
        label={`Your vote on ${name}`}
        options={CHOICES.map((value) => ({
          value,
          label: CHOICE_LABELS[vote.purpose][value],
          icon: value === choice ? 'checkmark-circle' : undefined,
        }))}
        value={choice}
        onChange={(value) => mine.choose(pnmId, value)}
      />
      {pnmIds.length > 1 && (
        <Inline>
          <IconButton
            icon="chevron-back"
            label="Previous PNM"
            repeatable
            disabled={!previous}
            onPress={() => previous && onShow(previous)}
          />
          <Text variant="label">{`${at + 1} of ${pnmIds.length}`}</Text>
          <Button
            grow
            label={next && at === pnmIds.length - 1 ? 'Back to skipped' : 'Next PNM'}
            variant={choice ? 'primary' : 'outline'}
            disabled={!next}
            onPress={() => next && onShow(next)}
          />
        </Inline>
      )}
    </Stack>
  );
}
