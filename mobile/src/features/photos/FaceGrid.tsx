import { fullName, type Pnm } from '@chapter/domain/pnms/schema';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/ui/Chip';
import { Inline } from '@/ui/Layout';
import { List } from '@/ui/List';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { PnmAvatar } from './PnmAvatar';

const FACE = 96;

interface FaceGridProps {
  pnms: readonly Pnm[];
  query: string;
  empty: ReactNode;
  onOpen(pnm: Pnm): void;
}

/** For learning names: with them hidden, a first tap tells who it is and a second opens them. */
export function FaceGrid({ pnms, query, empty, onOpen }: FaceGridProps) {
  const [columns, setColumns] = useState(3);
  /** Null while all names show. */
  const [revealed, setRevealed] = useState<ReadonlySet<string> | null>(null);
  const fitting = (width: number) => Math.floor((width - 2 * space.lg) / (FACE + space.md));

  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent: { layout } }) =>
        // A covered screen has no width.
        layout.width > 0 && setColumns(Math.max(2, fitting(layout.width)))
      }
    >
      <List
        items={pnms}
        query={query}
        empty={empty}
        columns={columns}
        keyOf={({ id }) => id}
        header={
          <Inline>
            <Chip
              label="Hide names"
              icon="eye-off-outline"
              selected={revealed !== null}
              onPress={() => setRevealed(revealed ? null : new Set())}
            />
          </Inline>
        }
        renderItem={(pnm) =>
          revealed && pnm.photoUrl && !revealed.has(pnm.id) ? (
            <Face pnm={pnm} hidden onPress={() => setRevealed(new Set(revealed).add(pnm.id))} />
          ) : (
            <Face pnm={pnm} onPress={onOpen} />
          )
        }
      />
    </View>
  );
}

const Face = memo(function Face(props: { pnm: Pnm; hidden?: boolean; onPress(pnm: Pnm): void }) {
  const { pnm, hidden, onPress } = props;
  return (
    <Tap
      label={hidden ? 'Show name' : fullName(pnm)}
      onPress={() => onPress(pnm)}
      style={styles.face}
    >
      <PnmAvatar pnm={pnm} size={FACE} square />
      <View>
        <Text variant="strong" center numberOfLines={1}>
          {hidden ? 'Who?' : pnm.firstName}
        </Text>
        <Text variant="meta" center numberOfLines={1}>
          {hidden ? 'Tap to see' : pnm.lastName}
        </Text>
      </View>
    </Tap>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  face: { width: FACE, alignSelf: 'center', gap: space.xs },
});
