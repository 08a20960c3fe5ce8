import type { Attendance } from '@chapter/domain/attendance/schema';
import { isCut } from '@chapter/domain/chapters/stages';
import { fullName, type Pnm } from '@chapter/domain/pnms/schema';
import { StyleSheet } from 'react-native';
import { useIsPending, useRow } from '@/data/hooks';
import { PnmAvatar } from '@/features/photos/PnmAvatar';
import { useNavigator } from '@/navigation/use-navigator';
import { Button } from '@/ui/Button';
import { Inline, Stack } from '@/ui/Layout';
import { Meta } from '@/ui/Meta';
import { PendingMark } from '@/ui/PendingMark';
import { Pill } from '@/ui/Pill';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';

interface LatestArrivalProps {
  record: Attendance;
  remark?: string;
  onUndo(pnm: Pnm): unknown;
}

/** Stays above the keyboard until the next name. A toast would cover the rows, and time out. */
export function LatestArrival({ record, remark = 'Checked in', onUndo }: LatestArrivalProps) {
  const { navigate } = useNavigator();
  const pnm = useRow('pnms', record.pnmId);
  const isPending = useIsPending('attendance', record.id);
  if (!pnm) return null;

  return (
    <Inline grow role="status" aria-label="Latest check-in">
      <Tap
        label={`Open ${fullName(pnm)}`}
        onPress={() => navigate('Pnm', { id: pnm.id })}
        style={styles.who}
      >
        <PnmAvatar pnm={pnm} size={40} />
        <Stack gap="xxs" grow>
          <Text variant="strong" numberOfLines={1}>
            {fullName(pnm)}
          </Text>
          <Inline wrap gap="xs">
            <Meta icon="checkmark-circle" hue="green" text={remark} />
            {isPending && <PendingMark />}
          </Inline>
        </Stack>
        {isCut(pnm) && <Pill label="Cut" hue="red" />}
      </Tap>
      <Button label="Undo" variant="outline" small onPress={() => void onUndo(pnm)} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  who: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
});
