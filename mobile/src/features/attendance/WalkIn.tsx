import { walkInProfile } from '@chapter/domain/attendance/walk-in';
import type { Reading } from '@chapter/domain/capture/reading';
import { describeLikeness, type DuplicateIndex } from '@chapter/domain/duplicates/find';
import { fullName, type NewPnm, type Pnm } from '@chapter/domain/pnms/schema';
import { useState } from 'react';
import { tellApart } from '@/features/events/people';
import { Button } from '@/ui/Button';
import { Input } from '@/ui/form/Input';
import { joinFacts } from '@/ui/format';
import { Stack } from '@/ui/Layout';
import { Meta } from '@/ui/Meta';
import { Notice } from '@/ui/Notice';

interface WalkInProps {
  reading: Reading;
  /** What the field holds now, which may be a key ahead of `reading`. */
  readAfresh(): Reading;
  index: DuplicateIndex<Pnm>;
  /** Nobody was found, so adding is the main thing to do. */
  isLikely: boolean;
  onAdd(profile: NewPnm): unknown;
}

const factsOf = (person: Reading) =>
  joinFacts(
    fullName(person).trim(),
    person.pnmNumber && `#${person.pnmNumber}`,
    person.phone,
    person.email,
    person.hometown,
    person.major,
    person.gradYear,
    person.gpa,
    ...person.interests,
  );

/** Offers to make a PNM of what was typed. */
export function WalkIn({ reading, readAfresh, index, isLikely, onAdd }: WalkInProps) {
  // Tied to the first name, so that an answer is never carried over to someone else.
  const [answer, setAnswer] = useState<{ firstName: string; lastName: string }>();
  const [refused, setRefused] = useState<{ reading: Reading; message?: string }>();
  const { firstName } = reading;
  const asking = !reading.lastName && answer?.firstName === firstName;
  const person = asking ? { ...reading, ...answer } : reading;
  const [twin] = index.find(person);
  const problem = refused?.reading === reading ? refused.message : undefined;

  function add() {
    const typed = asking ? person : readAfresh();
    if (!typed.lastName && !asking) return setAnswer({ firstName: typed.firstName, lastName: '' });
    const { data, error } = walkInProfile(typed);
    if (data) onAdd(data);
    else setRefused({ reading, message: error.issues[0]?.message });
  }

  return (
    <Stack gap="sm" grow>
      {asking ? (
        <Input
          label={`${firstName}'s last name or initial`}
          kind="name"
          autoFocus
          enterKeyHint="done"
          blurOnSubmit={false}
          value={person.lastName}
          error={problem}
          onChangeText={(lastName) => {
            setAnswer({ firstName, lastName });
            setRefused(undefined);
          }}
          onSubmitEditing={add}
        />
      ) : (
        <Meta icon="person-add-outline" text={`New: ${factsOf(person)}`} lines={2} />
      )}
      {problem && !asking ? <Notice tone="error" message={problem} /> : null}
      {twin && (
        <Meta
          icon="warning"
          hue="orange"
          lines={2}
          text={joinFacts(
            `${twin.certainty === 'same' ? 'Already added:' : 'Might be'} ${fullName(twin.person)}`,
            tellApart(twin.person),
            describeLikeness(twin),
          )}
        />
      )}
      <Button
        key={String(asking)}
        label="Add and check in"
        variant={(isLikely || asking) && !twin ? 'primary' : 'outline'}
        small
        onPress={add}
      />
    </Stack>
  );
}
