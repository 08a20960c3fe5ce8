import { fold } from '@chapter/domain/common/fold';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { List } from './List';
import { QueryField } from './QueryField';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { space } from './theme';

export interface PickerItem {
  id: string;
  title: string;
  subtitle?: string;
  leading?: ReactNode;
}

export interface PickerSheetProps {
  visible: boolean;
  title: string;
  items: readonly PickerItem[];
  selected?: readonly string[];
  /** Ticks that are handed over with Done, in place of one choice that closes the sheet. */
  multiple?: boolean;
  /** Offers a first row for choosing nobody, which gives an empty list. */
  noneLabel?: string;
  /** Shown when there are no items at all. */
  emptyMessage?: string;
  onPick: (ids: string[]) => unknown;
  onClose: () => void;
}

/** Chooses from a long list, with search. */
export function PickerSheet(props: PickerSheetProps) {
  // Mounting on opening starts the search and the ticks afresh each time.
  return props.visible ? <OpenPicker {...props} /> : null;
}

const idOf = (item: PickerItem) => item.id;

function OpenPicker(props: PickerSheetProps) {
  const { title, items, selected, multiple, noneLabel, emptyMessage, onPick, onClose } = props;
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState<ReadonlySet<string>>(() => new Set(selected));
  const shown = useMatches(items, query);
  const allChosen = shown.length > 0 && shown.every(({ id }) => chosen.has(id));

  const finish = (ids: string[]) => {
    onClose();
    onPick(ids);
  };
  const tick = (rows: readonly PickerItem[], ticked: boolean) => {
    const next = new Set(chosen);
    for (const { id } of rows) next[ticked ? 'add' : 'delete'](id);
    setChosen(next);
  };

  const renderItem = (item: PickerItem) => {
    const { id, title, subtitle, leading } = item;
    const isChosen = chosen.has(id);
    const row = { title, subtitle, leading, compact: true };
    return multiple ? (
      <Row {...row} checked={isChosen} onPress={() => tick([item], !isChosen)} />
    ) : (
      <Row
        {...row}
        selected={isChosen}
        status={isChosen && <Icon name="checkmark" />}
        onPress={() => finish([id])}
      />
    );
  };

  const actions = multiple && (
    <>
      <Button
        label={allChosen ? 'Clear' : 'Select all'}
        variant="outline"
        onPress={() => tick(shown, !allChosen)}
      />
      <Button
        label={chosen.size > 0 ? `Done (${chosen.size})` : 'Done'}
        grow
        onPress={() => finish([...chosen])}
      />
    </>
  );

  return (
    <Sheet visible title={title} onClose={onClose} scroll={false} actions={actions}>
      <View style={styles.search}>
        <QueryField onSearch={setQuery} />
      </View>
      <List
        query={query}
        bare
        items={shown}
        keyOf={idOf}
        renderItem={renderItem}
        header={noneLabel && <Row title={noneLabel} compact onPress={() => finish([])} />}
        empty={
          items.length === 0 ? (
            <EmptyState
              icon="file-tray-outline"
              title="Nothing to choose yet"
              message={emptyMessage}
            />
          ) : (
            <EmptyState icon="search" title="No matches" message="Try fewer letters." />
          )
        }
      />
    </Sheet>
  );
}

/** The items whose title and subtitle hold every word typed. */
function useMatches(items: readonly PickerItem[], query: string) {
  const texts = useMemo(
    () => items.map((item) => fold(`${item.title} ${item.subtitle ?? ''}`)),
    [items],
  );
  return useMemo(() => {
    const words = fold(query).split(' ');
    return items.filter((_, index) => words.every((word) => texts[index]?.includes(word)));
  }, [items, texts, query]);
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingTop: space.xxs, paddingBottom: space.sm },
});
