import type { Pnm } from '@chapter/domain/pnms/schema';
import { useCallback, useState } from 'react';
import type { ScreenProps } from '@/navigation/screen';
import { useNavigator } from '@/navigation/use-navigator';
import { EmptyState } from '@/ui/EmptyState';
import { SplitView } from '@/ui/SplitView';
import { useIsWide } from '@/ui/use-is-wide';
import { PnmList } from './list/PnmList';
import { PnmPage } from './profile/PnmPage';

export function Pnms({ params }: ScreenProps<'Pnms'>) {
  const { navigate } = useNavigator();
  const isWide = useIsWide();
  const [openId, setOpenId] = useState<string>();
  const open = useCallback(
    ({ id }: Pnm) => (isWide ? setOpenId(id) : navigate('Pnm', { id })),
    [isWide, navigate],
  );
  return (
    <SplitView
      list={<PnmList stage={params.stage} openId={isWide ? openId : undefined} onOpen={open} />}
      detail={openId && <PnmPage key={openId} id={openId} onGone={() => setOpenId(undefined)} />}
      empty={
        <EmptyState
          icon="person-outline"
          title="Choose a PNM"
          message="Their profile, notes and matches open here."
        />
      }
    />
  );
}

export function PnmDetail({ params }: ScreenProps<'Pnm'>) {
  const { backTo } = useNavigator();
  return <PnmPage key={params.id} id={params.id} onGone={() => backTo('Pnms')} />;
}
