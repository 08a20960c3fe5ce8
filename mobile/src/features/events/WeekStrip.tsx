import { overlaps, type Period, type RushEvent } from '@chapter/domain/events/schema';
import moment from 'moment';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/ui/Button';
import { formatLongDay, formatMonth, formatWeekday, plural } from '@/ui/format';
import { IconButton } from '@/ui/IconButton';
import { Inline, Stack } from '@/ui/Layout';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { makeStyles, radius, space } from '@/ui/theme';
import { dayAround, weekAround } from './days';

const MAX_DOTS = 3;

interface WeekStripProps {
  events: readonly RushEvent[];
  now: number;
  chosen: Period | null;
  /** Tapping the chosen day again gives null. */
  onChoose(day: Period | null): void;
}

export function WeekStrip({ events, now, chosen, onChoose }: WeekStripProps) {
  const styles = useStyles();
  const [weeksAway, setWeeksAway] = useState(0);
  const week = weekAround(now, weeksAway);
  const today = dayAround(now);

  function showWeek(away: number) {
    setWeeksAway(away);
    if (chosen)
      onChoose(
        dayAround(
          moment(chosen.from)
            .add(away - weeksAway, 'weeks')
            .valueOf(),
        ),
      );
  }

  return (
    <Stack gap="xxs">
      <Inline gap="none">
        <Text variant="strong" style={styles.month}>
          {formatMonth(week[3]?.from ?? now)}
        </Text>
        {weeksAway !== 0 && (
          <Button label="This week" variant="quiet" small onPress={() => showWeek(0)} />
        )}
        <IconButton
          icon="chevron-back"
          label="Previous week"
          repeatable
          onPress={() => showWeek(weeksAway - 1)}
        />
        <IconButton
          icon="chevron-forward"
          label="Next week"
          repeatable
          onPress={() => showWeek(weeksAway + 1)}
        />
      </Inline>
      <Inline gap="xxs">
        {week.map((day) => {
          const count = events.filter((event) => overlaps(event, day)).length;
          const isChosen = day.from === chosen?.from;
          return (
            <Tap
              key={day.from}
              role="checkbox"
              aria-checked={isChosen}
              label={`${formatLongDay(day.from)}: ${plural(count, 'event')}`}
              onPress={() => onChoose(isChosen ? null : day)}
              style={[
                styles.day,
                day.from === today.from && styles.today,
                isChosen && styles.chosen,
              ]}
            >
              <Text
                variant="badge"
                color={isChosen ? 'onAccent' : 'muted'}
                maxFontSizeMultiplier={1.3}
              >
                {formatWeekday(day.from)}
              </Text>
              <Text
                variant="strong"
                color={isChosen ? 'onAccent' : 'text'}
                maxFontSizeMultiplier={1.3}
              >
                {moment(day.from).date()}
              </Text>
              <View style={styles.dots}>
                {Array.from({ length: Math.min(count, MAX_DOTS) }, (_, index) => (
                  <View key={index} style={[styles.dot, isChosen && styles.chosenDot]} />
                ))}
              </View>
            </Tap>
          );
        })}
      </Inline>
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  month: { flex: 1 },
  day: {
    flex: 1,
    alignItems: 'center',
    gap: space.xxs,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  today: { borderColor: colors.accent, backgroundColor: colors.tint.gold.fill },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accent },
  dots: { height: 6, flexDirection: 'row', gap: space.xxs },
  dot: { width: 5, height: 5, borderRadius: radius.round, backgroundColor: colors.ink },
  chosenDot: { backgroundColor: colors.onAccent },
}));
