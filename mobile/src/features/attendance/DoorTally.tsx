import type { GuestList } from '@chapter/domain/attendance/door';
import { overCapacity } from '@chapter/domain/events/schedule';
import type { RushEvent } from '@chapter/domain/events/schema';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { joinFacts } from '@/ui/format';
import { Inline, Stack } from '@/ui/Layout';
import { Pill } from '@/ui/Pill';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';

/** Two short lines, because the keyboard takes half of the screen. */
export const DoorTally = memo(function DoorTally({
  event,
  guests,
}: {
  event: RushEvent;
  guests: GuestList;
}) {
  const here = guests.arrived.length;
  const toCome = guests.waiting.length;
  const hasList = guests.expected.length > 0;
  const goal = hasList ? here + toCome : event.capacity;
  const tooMany = overCapacity(event, here);

  return (
    <Stack gap="xs" style={styles.tally}>
      <Inline wrap justify="space-between" aria-live="polite">
        <Text variant="title">{here} checked in</Text>
        {tooMany > 0 ? (
          <Pill label={`${tooMany} over capacity`} hue="orange" icon="warning" />
        ) : (
          <Text variant="meta">
            {joinFacts(
              hasList && (toCome > 0 ? `${toCome} to come` : 'Nobody to wait for'),
              event.capacity !== null && `Capacity ${event.capacity}`,
            )}
          </Text>
        )}
      </Inline>
      {goal ? (
        <ProgressBar label="Arrivals" value={here / goal} hue={tooMany > 0 ? 'orange' : 'green'} />
      ) : null}
    </Stack>
  );
});

const styles = StyleSheet.create({ tally: { paddingBottom: space.sm } });
