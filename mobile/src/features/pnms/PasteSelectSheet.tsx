import { fullName, type Pnm } from '@chapter/domain/pnms/schema';
import { selectByPaste } from '@chapter/domain/search/paste';
import { useDeferredValue, useMemo, useState } from 'react';
import { useRows } from '@/data/hooks';
import { copyText } from '@/device/clipboard';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { useFeedback } from '@/ui/feedback';
import { Input } from '@/ui/form/Input';
import { formatCount, formatNames, joinFacts, plural } from '@/ui/format';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { PnmAvatar } from '../photos/PnmAvatar';
import { distinguishingFacts } from './describe';
import { useToggledIds } from './use-toggled-ids';

const QUESTIONS_AT_ONCE = 10;
const MOST_MISSING_SHOWN = 100;

interface PasteSelectSheetProps {
  onSelect(pnmIds: string[]): void;
  onClose(): void;
}

/** Finds the PNMs in a pasted list, and accounts for every entry that it could not place. */
export function PasteSelectSheet({ onSelect, onClose }: PasteSelectSheetProps) {
  const { attempt } = useFeedback();
  const pnms = useRows('pnms');
  const [text, setText] = useState('');
  const [asked, setAsked] = useState(QUESTIONS_AT_ONCE);
  const { ids: ticked, toggle } = useToggledIds();
  const read = useDeferredValue(text);
  const { found, ambiguous, notFound } = useMemo(() => selectByPaste(read, pnms), [read, pnms]);

  const foundIds = new Set(found.map(({ id }) => id));
  const isChosen = ({ id }: Pnm) => foundIds.has(id) || ticked.has(id);
  const chosen = new Set([
    ...found,
    ...ambiguous.flatMap(({ candidates }) => candidates.filter(isChosen)),
  ]);
  const finish = () => {
    onClose();
    onSelect([...chosen].map(({ id }) => id));
  };

  return (
    <Sheet
      visible
      title="Select by pasting"
      onClose={onClose}
      actions={
        <Button
          label={`Select ${plural(chosen.size, 'PNM')}`}
          grow
          disabled={chosen.size === 0 || read !== text}
          onPress={finish}
        />
      }
    >
      <Input
        label="PNM numbers or names"
        hint="One to a line, or with commas between. Emails and phones work too."
        multiline
        autoFocus
        autoCorrect={false}
        value={text}
        onChangeText={setText}
      />
      {found.length > 0 && (
        <Notice
          tone="success"
          title={`${formatCount(found.length)} found`}
          message={formatNames(found.map(fullName))}
        />
      )}
      {notFound.length > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(notFound.length)} not found`}
          message={
            notFound.slice(0, MOST_MISSING_SHOWN).join(', ') +
            (notFound.length > MOST_MISSING_SHOWN ? '…' : '')
          }
          actions={[
            {
              label: 'Copy these',
              onPress: () => attempt(() => copyText(notFound.join('\n')), 'Copied'),
            },
          ]}
        />
      )}
      {ambiguous.slice(0, asked).map(({ text: entry, candidates }) => (
        <Section key={entry} title={`Who is “${entry}”?`}>
          <Card rows>
            {candidates.map((pnm) => (
              <Row
                key={pnm.id}
                compact
                title={fullName(pnm)}
                subtitle={joinFacts(pnm.stage, distinguishingFacts(pnm))}
                leading={<PnmAvatar pnm={pnm} />}
                checked={isChosen(pnm)}
                disabled={foundIds.has(pnm.id)}
                onPress={() => toggle(pnm.id)}
              />
            ))}
          </Card>
        </Section>
      ))}
      {ambiguous.length > asked && (
        <Button
          label={`${formatCount(ambiguous.length - asked)} more to check`}
          variant="outline"
          onPress={() => setAsked(asked + QUESTIONS_AT_ONCE)}
        />
      )}
    </Sheet>
  );
}
