import { ActivityIndicator } from 'react-native';
import { Card } from '@/ui/Card';
import { plural } from '@/ui/format';
import { Stack } from '@/ui/Layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';

/** Rows are saved in one transaction, so these steps are all that there is to know. */
export type ImportStep = 'saving' | 'fetching';

interface ImportProgressProps {
  step: ImportStep;
  checked: number;
  saved: number;
}

export function ImportProgress({ step, checked, saved }: ImportProgressProps) {
  const { accent } = useColors();
  const isSaved = step === 'fetching';
  const steps = [
    { icon: 'document-text-outline', title: `Checked ${plural(checked, 'row')}` },
    {
      icon: 'cloud-upload-outline',
      title: `${isSaved ? 'Saved' : 'Sending and saving'} ${plural(saved, 'row')}`,
    },
    { icon: 'download-outline', title: 'Bringing them to this device' },
  ] as const;
  const done = isSaved ? 2 : 1;
  const place = `Step ${done + 1} of ${steps.length}`;

  return (
    <Stack>
      <Text variant="strong" aria-live="polite">
        {place}
      </Text>
      <ProgressBar value={done / steps.length} label="Steps done" />
      <Card rows>
        {steps.map(({ icon, title }, at) => (
          <Row
            key={icon}
            title={title}
            icon={at < done ? 'checkmark' : icon}
            hue={at < done ? 'green' : undefined}
            status={at === done && <ActivityIndicator color={accent} aria-label="Under way" />}
          />
        ))}
      </Card>
      <Text variant="secondary">
        {isSaved
          ? 'They are saved, even if you leave now.'
          : 'Either every row is saved or none is.'}
      </Text>
    </Stack>
  );
}
