import type { Attendance } from '@chapter/domain/attendance/schema';
import { isCut } from '@chapter/domain/chapters/stages';
import { fullName, type Pnm } from '@chapter/domain/pnms/schema';
import { memo } from 'react';
import { View } from 'react-native';
import { useIsPending } from '@/data/hooks';
import { tellApart } from '@/features/events/people';
import { PnmAvatar } from '@/features/photos/PnmAvatar';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { formatTime, joinFacts } from '@/ui/format';
import { Inline, Stack } from '@/ui/Layout';
import { Meta } from '@/ui/Meta';
import { PendingMark } from '@/ui/PendingMark';
import { Pill } from '@/ui/Pill';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { makeStyles, radius, space } from '@/ui/theme';

export interface DoorActions {
  onCheckIn(pnm: Pnm, isHere: boolean): unknown;
  onUndo(pnm: Pnm): unknown;
}

interface DoorRowProps extends DoorActions {
  pnm: Pnm;
  record: Attendance | undefined;
}

/** The whole row is the target. Tapping someone who is already here never checks them out. */
export const DoorRow = memo(function DoorRow({ pnm, record, onCheckIn, onUndo }: DoorRowProps) {
  const styles = useStyles();
  const isPending = useIsPending('attendance', record?.id);
  const name = fullName(pnm);
  const facts = tellApart(pnm);
  const spoken = record ? `${name} is checked in` : `Check in ${name}`;

  return (
    <Card
      rows
      stripe={record ? 'green' : isCut(pnm) ? 'red' : undefined}
      trailing={
        record && (
          <Button
            label="Undo"
            spokenLabel={`Undo check-in of ${name}`}
            variant="quiet"
            small
            onPress={() => void onUndo(pnm)}
          />
        )
      }
    >
      <Tap
        repeatable
        label={joinFacts(spoken, isCut(pnm) && 'Cut', facts, isPending && 'Pending')}
        onPress={() => onCheckIn(pnm, Boolean(record))}
        style={styles.row}
      >
        <PnmAvatar pnm={pnm} size={44} />
        <Stack gap="xxs" grow>
          <Text variant="heading" numberOfLines={2}>
            {name}
          </Text>
          {facts ? (
            <Text variant="meta" numberOfLines={1}>
              {facts}
            </Text>
          ) : null}
          {record && (
            <Inline wrap>
              <Meta icon="checkmark-circle" hue="green" text={formatTime(record.checkedInAt)} />
              {isPending && <PendingMark />}
            </Inline>
          )}
        </Stack>
        {isCut(pnm) && <Pill label="Cut" hue="red" />}
        {!record && (
          <View style={styles.cue}>
            <Text variant="label" hue="gold" bold>
              Check in
            </Text>
          </View>
        )}
      </Tap>
    </Card>
  );
});

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
  },
  cue: {
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.tint.gold.border,
    backgroundColor: colors.tint.gold.fill,
  },
}));
