import type { Criterion, Weights } from '@chapter/domain/ranking/schema';
import { Card } from '@/ui/Card';
import { Stack } from '@/ui/Layout';
import { Segmented } from '@/ui/Segmented';
import { Text } from '@/ui/Text';

const CRITERIA: [Criterion, string][] = [
  ['rating', 'Rating'],
  ['attendance', 'Attendance'],
  ['gpa', 'GPA'],
  ['interestMatch', 'Interest match'],
];

const LEVELS = ['Off', 'Low', 'Medium', 'High'].map((label, weight) => ({
  label,
  value: String(weight),
}));

export function WeightsCard({
  weights,
  onChange,
}: {
  weights: Weights;
  onChange(weights: Weights): void;
}) {
  return (
    <Card>
      {CRITERIA.map(([criterion, label]) => (
        <Stack key={criterion} gap="xs">
          <Text variant="label">{label}</Text>
          <Segmented
            label={label}
            options={LEVELS}
            value={String(weights[criterion])}
            onChange={(level) => onChange({ ...weights, [criterion]: Number(level) })}
          />
        </Stack>
      ))}
    </Card>
  );
}
