import type { ScreenProps } from '@/navigation/screen';
import { useNavigator } from '@/navigation/use-navigator';
import { useOpenItem } from '@/navigation/use-open-item';
import { EmptyState } from '@/ui/EmptyState';
import { SplitView } from '@/ui/SplitView';
import { PnmList } from './list/PnmList';
import { PnmPage } from './profile/PnmPage';

export function Pnms({ params }: ScreenProps<'Pnms'>) {
  const { openId, open, close } = useOpenItem('Pnm', params.open);
  return (
    <SplitView
      list={<PnmList stage={params.stage} openId={openId} onOpen={open} />}
      detail={openId && <PnmPage key={openId} id={openId} onGone={close} />}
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
