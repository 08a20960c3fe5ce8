import { isCut } from '@chapter/domain/chapters/stages';
import { MAX_RANKED } from '@chapter/domain/ranking/schema';
import { useRows } from '@/data/hooks';
import { useNavigator } from '@/navigation/use-navigator';
import { plural } from '@/ui/format';
import { Notice } from '@/ui/Notice';

/** Says beforehand that everyone is too many to rank, and offers ways to choose fewer. */
export function OverLimit({ onSelect }: { onSelect(pnmIds: string[]): void }) {
  const { navigate } = useNavigator();
  const came = new Set(useRows('attendance').map(({ pnmId }) => pnmId));
  const pnms = useRows('pnms').filter((pnm) => !isCut(pnm));
  if (pnms.length <= MAX_RANKED) return null;

  const met = pnms.filter(({ id, avgRating }) => came.has(id) || avgRating !== null);
  const takeMet = {
    label: `Take the ${met.length} who came or are rated`,
    onPress: () => onSelect(met.map(({ id }) => id)),
  };
  return (
    <Notice
      tone="warning"
      message={`You have ${plural(pnms.length, 'PNM')}, and AI sort takes ${MAX_RANKED} at a time.`}
      actions={[
        ...(met.length > 0 && met.length <= MAX_RANKED ? [takeMet] : []),
        { label: 'Select in the list', onPress: () => navigate('Pnms') },
      ]}
    />
  );
}
