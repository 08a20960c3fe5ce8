import { doorEvent } from '@chapter/domain/home/door-event';
import { useCan, useRows } from '@/data/hooks';
import { dayAround, isoOf } from '@/features/events/days';
import { useNavigator } from '@/navigation/use-navigator';
import { Button } from '@/ui/Button';
import { formatHours, joinFacts } from '@/ui/format';
import { Stack } from '@/ui/Layout';
import { RoundAction } from '@/ui/RoundAction';

/** The round button: today's door if there is one, and otherwise what this role does most. */
export function MainAction({ now }: { now: number }) {
  const { navigate } = useNavigator();
  const canAdd = useCan('managePnms');
  const hasPnms = useRows('pnms').length > 0;
  const event = doorEvent(useRows('events'), isoOf(now), dayAround(now));
  const add = () => navigate('AddPnm');

  if (event) {
    return (
      <Stack gap="sm" align="center">
        <RoundAction
          icon="checkmark-done"
          label="Check in"
          caption={joinFacts(event.title, formatHours(event.startAt, event.endAt))}
          onPress={() => navigate('Door', { eventId: event.id })}
        />
        {canAdd && (
          <Button label="Add PNM" icon="person-add" variant="outline" small onPress={add} />
        )}
      </Stack>
    );
  }
  if (canAdd) return <RoundAction icon="person-add" label="Add PNM" onPress={add} />;
  if (!hasPnms) return null;
  return (
    <RoundAction
      icon="search"
      label="Find a PNM"
      caption="Met someone? Leave a note."
      onPress={() => navigate('Search')}
    />
  );
}
