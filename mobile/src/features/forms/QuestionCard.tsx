import { PROFILE_FIELDS } from '@chapter/domain/forms/profile';
import { FIELD_TYPES, hasOptions } from '@chapter/domain/forms/schema';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ChoiceField } from '@/ui/form/ChoiceField';
import { SwitchField } from '@/ui/form/SwitchField';
import { TextField } from '@/ui/form/TextField';
import { joinFacts } from '@/ui/format';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { Inline, Stack } from '@/ui/Layout';
import { Meta } from '@/ui/Meta';
import { Row } from '@/ui/Row';
import { TYPE_NAMES, type Question } from './question-values';

const TYPES = FIELD_TYPES.map((value) => ({ value, label: TYPE_NAMES[value] }));

interface QuestionCardProps {
  question: Question;
  index: number;
  isLast: boolean;
  open: boolean;
  onToggle(): void;
  onMove(to: number): void;
  onRemove(): void;
}

export function QuestionCard(props: QuestionCardProps) {
  const { question, index, isLast, open, onToggle, onMove, onRemove } = props;
  const name = (part: keyof Question) => `fields.${index}.${part}`;
  const fills = PROFILE_FIELDS.get(question.key);

  return (
    <Card rows>
      <Row
        compact
        title={question.label || 'New question'}
        subtitle={joinFacts(TYPE_NAMES[question.type], question.required ? 'Required' : null)}
        status={<Icon name={open ? 'chevron-up' : 'chevron-down'} size={16} color="muted" />}
        onPress={onToggle}
      />
      {open && (
        <Stack gap="lg" padding="lg">
          <TextField name={name('label')} label="Question" required autoFocus={!question.label} />
          <ChoiceField name={name('type')} label="Answer" options={TYPES} />
          {hasOptions(question.type) && (
            <TextField
              name={name('options')}
              label="Options"
              hint="One on each line"
              required
              multiline
            />
          )}
          <SwitchField name={name('required')} label="Required" />
          {fills ? (
            <Meta icon="person-outline" text={`Fills “${fills.label}” on the profile`} />
          ) : (
            <SwitchField
              name={name('showOnProfile')}
              label="Show on profile"
              hint="Otherwise only execs see the answer"
            />
          )}
          <Inline justify="space-between">
            <Inline gap="none">
              <IconButton
                icon="arrow-up"
                label="Move up"
                repeatable
                disabled={index === 0}
                onPress={() => onMove(index - 1)}
              />
              <IconButton
                icon="arrow-down"
                label="Move down"
                repeatable
                disabled={isLast}
                onPress={() => onMove(index + 1)}
              />
            </Inline>
            <Button
              small
              variant="quiet"
              icon="trash-outline"
              label="Remove question"
              onPress={onRemove}
            />
          </Inline>
        </Stack>
      )}
    </Card>
  );
}
