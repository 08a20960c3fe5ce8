import type { AlertKind } from '@chapter/domain/notifications/schema';
import type { Destination } from '@/navigation/routes';
import type { IconName } from '@/ui/Icon';
import type { Hue } from '@/ui/theme';

interface KindLook {
  label: string;
  when: string;
  icon: IconName;
  hue: Hue;
  opens(subjectId: string): Destination;
}

export const KINDS: Record<AlertKind, KindLook> = {
  task: {
    label: 'Tasks',
    when: 'When one is assigned to you',
    icon: 'checkbox-outline',
    hue: 'green',
    opens: () => ['Tasks'],
  },
  vote: {
    label: 'Votes',
    when: 'When one opens',
    icon: 'thumbs-up-outline',
    hue: 'violet',
    opens: (id) => ['Vote', { id }],
  },
  announcement: {
    label: 'Announcements',
    when: 'When an exec posts one',
    icon: 'megaphone-outline',
    hue: 'orange',
    opens: (id) => ['Channel', { id }],
  },
  message: {
    label: 'Messages',
    when: 'In channels and PNM threads',
    icon: 'chatbubbles-outline',
    hue: 'sky',
    opens: (id) => ['Channel', { id }],
  },
  pairing: {
    label: 'Pairings',
    when: "When an event's plan is published",
    icon: 'people-outline',
    hue: 'rose',
    opens: (id) => ['Event', { id }],
  },
};
