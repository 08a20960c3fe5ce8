import { fullName, type Pnm } from '@chapter/domain/pnms/schema';
import { Avatar } from '@/ui/Avatar';
import { usePhoto } from './use-photo';

interface PnmAvatarProps {
  pnm: Pnm;
  size?: number;
  square?: boolean;
}

export function PnmAvatar({ pnm, ...look }: PnmAvatarProps) {
  return <Avatar name={fullName(pnm)} source={usePhoto(pnm, 'thumbnail')} {...look} />;
}
