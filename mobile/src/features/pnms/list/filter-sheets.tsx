import { CUT } from '@chapter/domain/chapters/stages';
import { groupBy } from '@chapter/domain/common/lists';
import { countInterests } from '@chapter/domain/interests/counts';
import { countTags } from '@chapter/domain/pnms/listing';
import { useMemo } from 'react';
import { useChapter, useRows } from '@/data/hooks';
import { ActionSheet, type SheetAction } from '@/ui/ActionSheet';
import { plural } from '@/ui/format';
import { PickerSheet } from '@/ui/PickerSheet';
import { stageHue } from '../stage-hue';
import type { Chooser } from './use-listing';

interface FilterProps {
  chooser: Chooser;
  onClose(): void;
}

export function StageFilter({ chooser: { choices, change }, onClose }: FilterProps) {
  const { pnmStages } = useChapter();
  const pnms = useRows('pnms');
  const byStage = groupBy(pnms, ({ stage }) => stage);
  const countIn = (stage: string) => byStage.get(stage)?.length ?? 0;

  const everyone = (label: string, withCut: boolean): SheetAction => ({
    label,
    subtitle: plural(pnms.length - (withCut ? 0 : countIn(CUT)), 'PNM'),
    icon: 'people',
    selected: !choices.stage && !!choices.withCut === withCut,
    onPress: () => change({ stage: undefined, withCut }),
  });
  const actions = [
    everyone('Everyone still in', false),
    ...pnmStages.map((stage): SheetAction => ({
      label: stage,
      subtitle: plural(countIn(stage), 'PNM'),
      icon: 'flag',
      hue: stageHue(pnmStages, stage),
      selected: stage === choices.stage,
      onPress: () => change({ stage, withCut: false }),
    })),
    everyone('Everyone, cut included', true),
  ];
  return <ActionSheet visible title="Stage" actions={actions} onClose={onClose} />;
}

const WORDS = {
  tag: { title: 'Tag', count: countTags },
  interest: { title: 'Interest', count: countInterests },
};

export function WordFilter({ kind, chooser, onClose }: FilterProps & { kind: keyof typeof WORDS }) {
  const pnms = useRows('pnms');
  const current = chooser.choices[kind];
  const items = useMemo(
    () =>
      WORDS[kind]
        .count(pnms)
        .map(({ name, count }) => ({ id: name, title: name, subtitle: plural(count, 'PNM') })),
    [kind, pnms],
  );
  return (
    <PickerSheet
      visible
      title={WORDS[kind].title}
      items={items}
      selected={current ? [current] : []}
      noneLabel={`Any ${kind}, or none`}
      emptyMessage={`No PNM has any ${kind}s yet.`}
      onPick={([name]) => chooser.change({ [kind]: name })}
      onClose={onClose}
    />
  );
}
