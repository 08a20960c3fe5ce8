import { can, type Permission } from '@chapter/domain/members/roles';
import { useMe } from '@/data/hooks';
import type { Destination } from '@/navigation/routes';
import { useNavigator } from '@/navigation/use-navigator';
import type { IconName } from '@/ui/Icon';

type Area = [title: string, icon: IconName, subtitle: string, permission?: Permission];

/** The screens that Home's tiles and More's rows lead to, and who is shown the way. */
const AREAS = {
  Matching: ['Matching', 'sparkles', 'Who has interests in common'],
  Votes: ['Votes', 'thumbs-up', 'Cuts and selections'],
  Bids: ['Bids', 'ribbon', 'From offer to answer'],
  Chat: ['Chat', 'chatbubbles', 'Channels and announcements'],
  Forms: ['Interest forms', 'document-text', 'Let PNMs add themselves', 'manageForms'],
  Import: ['Import', 'cloud-upload', 'PNMs from a spreadsheet', 'managePnms'],
  Duplicates: ['Duplicates', 'git-merge', 'People who were added twice', 'managePnms'],
  Ranking: ['AI sort', 'podium', 'Rank PNMs by what matters to you', 'rankPnms'],
  Interests: ['Interests', 'pricetags', 'Tidy what people have typed', 'manageInterests'],
  BumpTeams: ['Bump teams', 'swap-horizontal', 'Who hands over to whom', 'planPairings'],

  Members: ['Members', 'people', 'Everyone in the chapter'],
  Invite: ['Invite members', 'qr-code', 'The code, link and QR code'],
  ChapterDetails: ['Chapter details', 'school', 'Name, school and term', 'manageChapter'],
  PnmStages: ['PNM stages', 'layers', 'The steps of your recruitment', 'manageChapter'],
  BidStages: ['Bid stages', 'albums', 'The columns of the bid board', 'manageChapter'],

  MyInterests: ['My interests', 'heart', 'What you are matched on'],
  Notifications: ['Notifications', 'notifications', 'What happened lately'],
  NotificationSettings: ['Notification settings', 'options', 'What you hear about'],
  Account: ['Account', 'key', 'How you sign in'],
  NotSent: ['Not sent', 'cloud-offline', 'Changes that were turned down'],
} satisfies { [Name in Destination[0]]?: Area };

export type AreaName = keyof typeof AREAS;

/** Those of the named areas that this member's role can use. */
export function useAreas(names: readonly AreaName[]) {
  const me = useMe();
  const { navigate } = useNavigator();
  return names.flatMap((name) => {
    const [title, icon, subtitle, permission = 'view']: Area = AREAS[name];
    return can(me, permission) ? { title, icon, subtitle, open: () => navigate(name) } : [];
  });
}
