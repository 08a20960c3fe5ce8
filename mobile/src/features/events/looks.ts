import type { RushEvent } from '@chapter/domain/events/schema';
import type { IconName } from '@/ui/Icon';
import type { Hue } from '@/ui/theme';

export const TYPE_LOOKS: Record<RushEvent['type'], { label: string; hue: Hue; icon: IconName }> = {
  'open house': { label: 'Open house', hue: 'sky', icon: 'home-outline' },
  social: { label: 'Social', hue: 'violet', icon: 'people-outline' },
  philanthropy: { label: 'Philanthropy', hue: 'rose', icon: 'heart-outline' },
  interview: { label: 'Interview', hue: 'teal', icon: 'chatbubbles-outline' },
  'bid day': { label: 'Bid day', hue: 'gold', icon: 'ribbon-outline' },
  other: { label: 'Other', hue: 'gray', icon: 'calendar-outline' },
};
