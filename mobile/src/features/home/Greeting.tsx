import { overlaps } from '@chapter/domain/events/schema';
import type { Dashboard } from '@chapter/domain/home/dashboard';
import { useMe, useRows } from '@/data/hooks';
import { dayAround } from '@/features/events/days';
import { ROLE_LOOKS } from '@/features/members/role-looks';
import { useNavigator } from '@/navigation/use-navigator';
import { FeatureCard } from '@/ui/FeatureCard';
import { formatCount, formatLongDay, joinFacts, plural } from '@/ui/format';
import { Icon, type IconName } from '@/ui/Icon';
import { Inline, Stack } from '@/ui/Layout';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { makeStyles, radius, space, type Hue } from '@/ui/theme';

function partOfDay(hour: number): { name: string; hue: Hue } {
  if (hour >= 4 && hour < 12) return { name: 'morning', hue: 'gold' };
  if (hour >= 12 && hour < 17) return { name: 'afternoon', hue: 'sky' };
  return { name: 'evening', hue: 'indigo' };
}

export function Greeting({ counts, now }: { counts: Dashboard; now: number }) {
  const { displayName, role } = useMe();
  const { navigate } = useNavigator();
  const day = dayAround(now);
  const today = useRows('events').filter((event) => overlaps(event, day)).length;
  const { name, hue } = partOfDay(new Date(now).getHours());
  const { eventsThisWeek, myOpenTasks, openVotes } = counts;

  return (
    <FeatureCard hue={hue}>
      <Stack gap="xs">
        <Text variant="title">{`Good ${name}, ${displayName.split(' ')[0]}`}</Text>
        <Text variant="secondary">
          {today > 0 ? `The chapter has ${plural(today, 'event')} today.` : 'No events today.'}
        </Text>
        <Text variant="secondary" color="text" bold>
          {joinFacts(ROLE_LOOKS[role].label, formatLongDay(now))}
        </Text>
      </Stack>
      <Inline align="stretch">
        <CountChip
          icon="calendar"
          count={eventsThisWeek}
          caption="This week"
          label={`${plural(eventsThisWeek, 'event')} this week`}
          onPress={() => navigate('Events')}
        />
        <CountChip
          icon="checkbox"
          count={myOpenTasks}
          caption="My tasks"
          label={`My tasks: ${myOpenTasks} open`}
          onPress={() => navigate('Tasks')}
        />
        <CountChip
          icon="thumbs-up"
          count={openVotes}
          caption="Open votes"
          label={plural(openVotes, 'open vote')}
          onPress={() => navigate('Votes')}
        />
      </Inline>
    </FeatureCard>
  );
}

interface CountChipProps {
  icon: IconName;
  count: number;
  caption: string;
  label: string;
  onPress(): void;
}

function CountChip({ icon, count, caption, ...tap }: CountChipProps) {
  return (
    <Tap {...tap} style={useStyles().chip}>
      <Inline gap="xs">
        <Icon name={icon} size={14} hue="blue" />
        <Text variant="heading" hue="blue">
          {formatCount(count)}
        </Text>
      </Inline>
      <Text variant="label" hue="blue" center>
        {caption}
      </Text>
    </Tap>
  );
}

const useStyles = makeStyles(({ tint }) => ({
  chip: {
    flex: 1,
    alignItems: 'center',
    marginTop: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: tint.blue.border,
    backgroundColor: tint.blue.fill,
  },
}));
