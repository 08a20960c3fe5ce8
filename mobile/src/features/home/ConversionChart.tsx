import { CUT } from '@chapter/domain/chapters/stages';
import { conversionOf } from '@chapter/domain/home/conversion';
import { useMemo } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { useChapter, useRows } from '@/data/hooks';
import { stageHue } from '@/features/pnms/stage-hue';
import { Card } from '@/ui/Card';
import { clampShare, formatCount, formatPercent, plural } from '@/ui/format';
import { Divider, Inline, Stack } from '@/ui/Layout';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { useColors, type Hue } from '@/ui/theme';

const BAR = { height: 12, rx: 6 };

export function ConversionChart() {
  const { pnmStages } = useChapter();
  const pnms = useRows('pnms');
  const log = useRows('stageChanges');
  const { steps, cut, total } = useMemo(
    () => conversionOf(pnmStages, pnms, log),
    [pnmStages, pnms, log],
  );
  const bar = (stage: string, count: number, verb: string) => (
    <Bar key={stage} {...{ stage, count, total, verb }} hue={stageHue(pnmStages, stage)} />
  );

  return (
    <Section title="Conversion" icon="funnel">
      <Card>
        <Text variant="meta">How far the {plural(total, 'PNM')} ever got</Text>
        {steps.map(({ stage, reached }) => bar(stage, reached, `reached ${stage}`))}
        <Divider />
        {bar(CUT, cut, 'cut')}
      </Card>
    </Section>
  );
}

interface BarProps {
  stage: string;
  count: number;
  total: number;
  /** Ends the sentence that a screen reader says. */
  verb: string;
  hue: Hue;
}

function Bar({ stage, count, total, verb, hue }: BarProps) {
  const { solid, fill } = useColors().tint[hue];
  const share = clampShare(count / total);
  return (
    <Stack gap="xs" accessible role="img" aria-label={`${count} of ${total} ${verb}`}>
      <Inline justify="space-between">
        <Text variant="label" color="text" bold>
          {stage}
        </Text>
        <Text variant="meta">{`${formatCount(count)} · ${formatPercent(share)}`}</Text>
      </Inline>
      <Svg width="100%" height={BAR.height}>
        <Rect {...BAR} width="100%" fill={fill} />
        {count > 0 && <Rect {...BAR} width={`${Math.max(2, share * 100)}%`} fill={solid} />}
      </Svg>
    </Stack>
  );
}
