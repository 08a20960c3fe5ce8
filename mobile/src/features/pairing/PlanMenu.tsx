import { diffList } from '@chapter/domain/common/lists';
import type { RushEvent } from '@chapter/domain/events/schema';
import { exportPlan } from '@chapter/domain/pairing/endpoints';
import { explainPairs } from '@chapter/domain/pairing/review';
import { planAsText } from '@chapter/domain/pairing/share';
import { useState } from 'react';
import { useClient } from '@/data/hooks';
import { shareFile, shareText } from '@/device/share';
import { useMemberChoices, usePnmChoices } from '@/features/events/people';
import { useNavigator } from '@/navigation/use-navigator';
import { ActionSheet } from '@/ui/ActionSheet';
import { useFeedback } from '@/ui/feedback';
import { IconButton } from '@/ui/IconButton';
import { PickerSheet } from '@/ui/PickerSheet';
import type { Desk } from './use-plan';
import { usePlanActions } from './use-plan-actions';

interface PlanMenuProps {
  event: RushEvent;
  desk: Desk;
  isPublished: boolean;
}

export function PlanMenu({ event, desk, isPublished }: PlanMenuProps) {
  const { draft } = desk;
  const client = useClient();
  const { navigate } = useNavigator();
  const { attempt, toast } = useFeedback();
  const { repair, unpublish } = usePlanActions(event.id);
  const [open, setOpen] = useState<'menu' | 'pnmIds' | 'memberIds'>();
  const choices = { pnmIds: usePnmChoices(draft.pnmIds), memberIds: useMemberChoices() };
  const close = () => setOpen(undefined);

  async function sendText() {
    const outcome = await shareText(planAsText(event.title, explainPairs(draft.pairs, desk)));
    if (outcome === 'copied') toast('Plan copied');
  }

  async function sendCsv() {
    const { bytes } = await client.download(exportPlan, { params: { id: event.id } });
    await shareFile({ name: `${event.title} pairings.csv`, mimeType: 'text/csv', bytes });
  }

  function changeWho(before: string[], after: string[]) {
    const { add, remove } = diffList(before, after);
    return add.length + remove.length > 0 && repair({ arrivedIds: add, absentIds: remove });
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="Plan options" onPress={() => setOpen('menu')} />
      <ActionSheet
        visible={open === 'menu'}
        title="Pairing plan"
        onClose={close}
        actions={[
          {
            label: 'PNMs in the plan',
            icon: 'person-add-outline',
            onPress: () => setOpen('pnmIds'),
          },
          {
            label: 'Actives in the plan',
            icon: 'people-outline',
            onPress: () => setOpen('memberIds'),
          },
          { label: 'Bump teams', icon: 'sync-outline', onPress: () => navigate('BumpTeams') },
          { label: 'Share as text', icon: 'share-outline', onPress: () => attempt(sendText) },
          { label: 'Share as CSV', icon: 'grid-outline', onPress: () => attempt(sendCsv) },
          isPublished && {
            label: 'Unpublish',
            subtitle: 'The draft stays',
            icon: 'eye-off-outline',
            danger: true,
            onPress: unpublish,
          },
        ]}
      />
      {open && open !== 'menu' && (
        <PickerSheet
          visible
          multiple
          title={open === 'pnmIds' ? 'PNMs in the plan' : 'Actives in the plan'}
          items={choices[open]}
          selected={draft[open]}
          onPick={(ids) => changeWho(draft[open], ids)}
          onClose={close}
        />
      )}
    </>
  );
}
