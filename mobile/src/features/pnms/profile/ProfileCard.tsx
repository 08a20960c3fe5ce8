import { fullName, type Pnm, type PnmEdit } from '@chapter/domain/pnms/schema';
import { useState } from 'react';
import { useCan, useChapter, useClient, useIsPending, useRow, useRowsBy } from '@/data/hooks';
import { Chip } from '@/ui/Chip';
import { FeatureCard } from '@/ui/FeatureCard';
import { useFeedback } from '@/ui/feedback';
import { joinFacts, plural } from '@/ui/format';
import { Inline, Stack } from '@/ui/Layout';
import { Meta } from '@/ui/Meta';
import { PendingMark } from '@/ui/PendingMark';
import { Stars } from '@/ui/Stars';
import { Text } from '@/ui/Text';
import { PnmPhoto } from '../../photos/PnmPhoto';
import { numberOf } from '../describe';
import { PointPersonPicker, StagePicker } from '../pickers';
import { stageHue } from '../stage-hue';

/** What a member needs at a glance before walking up to someone. */
export function ProfileCard({ pnm }: { pnm: Pnm }) {
  const client = useClient();
  const { attempt } = useFeedback();
  const manages = useCan('managePnms');
  const hue = stageHue(useChapter().pnmStages, pnm.stage);
  const pointPerson = useRow('members', pnm.pointPersonId);
  const pending = useIsPending('pnms', pnm.id);
  const [sheet, setSheet] = useState<'stage' | 'pointPerson' | null>(null);
  const onClose = () => setSheet(null);

  const edit = (fields: PnmEdit) => client.queue('editPnm', { id: pnm.id, ...fields });
  const moveTo = (stage: string) =>
    stage !== pnm.stage &&
    attempt(() => edit({ stage }), `Moved ${fullName(pnm)} to ${stage}`, {
      undo: () => edit({ stage: pnm.stage }),
    });
  const opens = (name: typeof sheet) =>
    manages ? { dropdown: true, onPress: () => setSheet(name) } : {};

  const studies = joinFacts(pnm.major, pnm.gradYear === null ? null : `Class of ${pnm.gradYear}`);
  const origin = joinFacts(numberOf(pnm), pnm.hometown);

  return (
    <FeatureCard hue={hue}>
      <Inline gap="lg">
        <PnmPhoto pnm={pnm} />
        <Stack gap="xs" align="flex-start" grow>
          <Average pnm={pnm} />
          {origin ? <Meta icon="location-outline" text={origin} lines={2} /> : null}
          {studies ? <Meta icon="school-outline" text={studies} lines={2} /> : null}
          {pnm.interests.length > 0 && (
            <Meta icon="heart-outline" text={pnm.interests.join(', ')} lines={2} />
          )}
          {pending && <PendingMark />}
        </Stack>
      </Inline>
      <Inline wrap gap="xs">
        <Chip label={`Stage: ${pnm.stage}`} hue={hue} {...opens('stage')} />
        <Chip
          label={pointPerson ? `Point: ${pointPerson.displayName}` : 'No point person'}
          {...opens('pointPerson')}
        />
      </Inline>
      {sheet === 'stage' && (
        <StagePicker title="Change stage" current={pnm.stage} onPick={moveTo} onClose={onClose} />
      )}
      {sheet === 'pointPerson' && (
        <PointPersonPicker
          title="Point person"
          current={pnm.pointPersonId}
          onPick={(pointPersonId) => attempt(() => edit({ pointPersonId }))}
          onClose={onClose}
        />
      )}
    </FeatureCard>
  );
}

function Average({ pnm }: { pnm: Pnm }) {
  const ratings = useRowsBy('notes', 'pnmId', pnm.id).filter(({ rating }) => rating).length;
  if (pnm.avgRating === null) return <Text variant="strong">Not rated yet</Text>;
  return (
    <Inline wrap>
      <Text variant="title">{pnm.avgRating.toFixed(2)}</Text>
      <Stack gap="none">
        <Stars value={pnm.avgRating} />
        <Text variant="meta">{plural(ratings, 'rating')}</Text>
      </Stack>
    </Inline>
  );
}
