import type { Role } from '@chapter/domain/members/roles';
import type { Hue } from '@/ui/theme';

export const ROLE_LOOKS: Record<Role, { label: string; hue: Hue; duties: string }> = {
  admin: {
    label: 'Admin',
    hue: 'gold',
    duties: 'Does all that an exec does, and also sets roles and stages and closes votes.',
  },
  exec: {
    label: 'Exec',
    hue: 'indigo',
    duties: 'Manages PNMs, events, tasks, forms and bids, and opens votes.',
  },
  active: {
    label: 'Active',
    hue: 'gray',
    duties: 'Writes notes, checks PNMs in, completes their own tasks, votes and chats.',
  },
};
