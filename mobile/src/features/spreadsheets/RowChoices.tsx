import {
  ADD_AS_NEW,
  SKIP_ROW,
  type Conflict,
  type RowReport,
} from '@chapter/domain/spreadsheets/schema';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { joinFacts } from '@/ui/format';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import type { Draft } from './use-import';

interface Option {
  /** Undefined leaves the row to the importer's own judgement. */
  answer: string | undefined;
  title: string;
  subtitle?: string;
}

const ADD: Option = { answer: ADD_AS_NEW, title: 'Add as a new PNM' };
const SKIP: Option = { answer: SKIP_ROW, title: 'Skip this row' };

function optionsFor({ question, match }: RowReport): Option[] {
  if (question) {
    const candidates = question.candidates.map(({ key, name, about, row, reason }) => ({
      answer: key,
      title: `Same person as ${name}`,
      subtitle: joinFacts(row !== null && `Row ${row}`, about, reason),
    }));
    return [...candidates, ...(question.canAdd ? [ADD] : []), SKIP];
  }
  if (!match) return [{ ...ADD, answer: undefined }, SKIP];
  const same = { answer: undefined, title: `Same person as ${match.name}`, subtitle: match.about };
  return [same, ...(match.canAdd ? [ADD] : []), SKIP];
}

interface RowChoicesProps {
  line: RowReport;
  draft: Draft;
  onClose(): void;
}

/** Who one row is, and which value wins where it differs from the profile. */
export function RowChoices({ line, draft, onClose }: RowChoicesProps) {
  const { row, question } = line;
  const choice = draft.options.choices?.find((made) => made.row === row);
  const answer = choice?.answer ?? question?.answer ?? undefined;
  const take = choice?.take ?? [];
  const isUnusable = line.outcome === 'skipped' && !question && !choice;

  function side({ field, stored, incoming }: Conflict, isIncoming: boolean) {
    const others = take.filter((taken) => taken !== field);
    return (
      <Row
        compact
        lines={4}
        title={(isIncoming ? incoming : stored) || 'Blank'}
        subtitle={isIncoming ? 'From this row' : 'What you have'}
        checked={take.includes(field) === isIncoming}
        onPress={() =>
          draft.choose([{ ...choice, row, take: isIncoming ? [...others, field] : others }])
        }
      />
    );
  }

  return (
    <Sheet
      visible
      title={`Row ${row}: ${line.name}`}
      onClose={onClose}
      actions={<Button label="Done" grow onPress={onClose} />}
    >
      {isUnusable ? (
        <Notice
          title={line.reason ?? undefined}
          message="To import it, correct the row in your spreadsheet or change the columns."
        />
      ) : (
        <Section title="Who is this?" icon="person-outline">
          <Card rows>
            {optionsFor(line).map((option) => (
              <Row
                key={option.answer ?? ''}
                compact
                lines={2}
                title={option.title}
                subtitle={option.subtitle}
                checked={option.answer === answer}
                onPress={() =>
                  option.answer !== answer && draft.choose([{ row, answer: option.answer }])
                }
              />
            ))}
          </Card>
        </Section>
      )}
      {line.conflicts.map((conflict) => (
        <Section key={conflict.field} title={conflict.label} icon="git-compare-outline">
          <Card rows>
            {side(conflict, false)}
            {side(conflict, true)}
          </Card>
        </Section>
      ))}
      {line.notes.length > 0 ? <Notice message={line.notes.join('\n')} /> : null}
    </Sheet>
  );
}
