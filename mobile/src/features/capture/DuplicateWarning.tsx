import { describeLikeness, duplicateIndex } from '@chapter/domain/duplicates/find';
import type { Person } from '@chapter/domain/duplicates/keys';
import { isCut } from '@chapter/domain/chapters/stages';
import { fullName, type Pnm } from '@chapter/domain/pnms/schema';
import { useMemo, useState } from 'react';
import { useRows } from '@/data/hooks';
import { useNavigator } from '@/navigation/use-navigator';
import { Button } from '@/ui/Button';
import { Inline, Stack } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { PnmAvatar } from '../photos/PnmAvatar';

const MAX_SHOWN = 2;

interface DuplicateWarningProps {
  candidate: Person;
  onAddTo?(pnm: Pnm): Promise<unknown>;
}

/** Who this may already be. It never stands in the way of saving. */
export function DuplicateWarning({ candidate, onAddTo }: DuplicateWarningProps) {
  const { navigate } = useNavigator();
  const pnms = useRows('pnms');
  const index = useMemo(() => duplicateIndex(pnms), [pnms]);
  const [dismissed, setDismissed] = useState<string[]>([]);

  return index
    .find(candidate)
    .map((match) => ({ ...match, key: [match.person.id, ...match.reasons].join(' ') }))
    .filter(({ key }) => !dismissed.includes(key))
    .slice(0, MAX_SHOWN)
    .map(({ person, key, ...likeness }) => {
      const name = fullName(person);
      const isSame = likeness.certainty === 'same';
      const facts = [person.hometown, isCut(person) ? person.stage : person.major];
      return (
        <Notice
          key={person.id}
          tone={isSame ? 'warning' : 'info'}
          title={isSame ? 'Possible duplicate' : `Might be ${name}`}
        >
          <Inline gap="md">
            <PnmAvatar pnm={person} size={48} />
            <Stack gap="none" grow>
              <Text variant="strong">{name}</Text>
              {[facts.filter(Boolean).join(' · '), describeLikeness(likeness)]
                .filter(Boolean)
                .map((line) => (
                  <Text key={line} variant="meta">
                    {line}
                  </Text>
                ))}
            </Stack>
            <Button
              label="Open"
              spokenLabel={`Open ${name}`}
              variant="quiet"
              small
              onPress={() => navigate('Pnm', { id: person.id })}
            />
          </Inline>
          <Inline wrap>
            {onAddTo && (
              <Button
                label="Add these details"
                spokenLabel={`Add these details to ${name}`}
                variant="outline"
                small
                grow
                onPress={() => onAddTo(person)}
              />
            )}
            <Button
              label="Keep both"
              variant="outline"
              small
              grow
              onPress={() => setDismissed([...dismissed, key])}
            />
          </Inline>
        </Notice>
      );
    });
}
