import { compareText } from '@chapter/domain/common/lists';
import { inPlay } from '@chapter/domain/matching/people';
import { fullName } from '@chapter/domain/pnms/schema';
import { useState } from 'react';
import { useRows } from '@/data/hooks';
import { useNavigator } from '@/navigation/use-navigator';
import { formatWhen } from '@/ui/format';
import { PickerSheet } from '@/ui/PickerSheet';
import { Row } from '@/ui/Row';
import { PnmAvatar } from '../photos/PnmAvatar';
import { usePeople } from './use-people';

interface SubjectProps {
  title: string;
  subtitle: string;
}

/** The row that says whose matches are shown, and opens the choice of another. */
export function PnmSubject(row: SubjectProps) {
  const { setParams } = useNavigator();
  const { pnms } = inPlay(usePeople());
  const [choosing, setChoosing] = useState(false);
  const items = (choosing ? pnms : [])
    .map((pnm) => ({
      id: pnm.id,
      title: fullName(pnm),
      subtitle: pnm.interests.join(', '),
      leading: <PnmAvatar pnm={pnm} />,
    }))
    .sort((a, b) => compareText(a.title, b.title));
  return (
    <>
      <Row card chevron icon="person-outline" {...row} onPress={() => setChoosing(true)} />
      <PickerSheet
        visible={choosing}
        title="Choose a PNM"
        items={items}
        onPick={([pnmId]) => setParams({ pnmId })}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}

export function EventSubject(row: SubjectProps) {
  const { setParams } = useNavigator();
  const [choosing, setChoosing] = useState(false);
  const items = [...useRows('events')]
    .sort((a, b) => compareText(b.startAt, a.startAt))
    .map(({ id, title, startAt }) => ({ id, title, subtitle: formatWhen(startAt) }));
  return (
    <>
      <Row card chevron icon="calendar-outline" {...row} onPress={() => setChoosing(true)} />
      <PickerSheet
        visible={choosing}
        title="Choose an event"
        noneLabel="Whole chapter"
        items={items}
        onPick={([eventId]) => setParams({ eventId })}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
