import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { TextInput, View } from 'react-native';
import { afterPaint } from './after-paint';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { makeStyles, radius, size, space, typography, useColors } from './theme';

export interface SearchHandle {
  focus(): void;
  /** What the field holds, trimmed. */
  query(): string;
  replace(text: string): void;
}

export interface SearchFieldProps {
  /** Gets the trimmed text. */
  onSearch: (query: string) => void;
  initial?: string;
  /** Also the field's spoken name. */
  placeholder?: string;
  /** The keyboard's Search key. The field keeps its focus, ready for the next name. */
  onSubmit?: () => void;
  autoFocus?: boolean;
  ref?: Ref<SearchHandle>;
}

/** Leaves its text to the platform's own box, so that a keystroke is painted with no redraw. */
export function SearchField(props: SearchFieldProps) {
  const { onSearch, initial = '', placeholder = 'Search', onSubmit, autoFocus, ref } = props;
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const [start, setStart] = useState({ text: initial, round: 0 });
  const [isEmpty, setEmpty] = useState(initial === '');
  const input = useRef<TextInput>(null);
  const query = useRef(initial);

  function follow(text: string) {
    query.current = text.trim();
    afterPaint(() => setEmpty(text === ''));
    onSearch(query.current);
  }

  function replace(text: string) {
    // Such a box can be cleared, but takes any other text only as it mounts.
    if (text) setStart(({ round }) => ({ text, round: round + 1 }));
    else input.current?.clear();
    follow(text);
  }

  const focus = () => input.current?.focus();
  useImperativeHandle(ref, () => ({ focus, replace, query: () => query.current }));

  function clear() {
    replace('');
    focus();
  }

  return (
    <View style={[styles.field, focused && styles.focused]}>
      <Icon name="search" size={18} color="muted" />
      <TextInput
        key={start.round}
        ref={input}
        role="searchbox"
        aria-label={placeholder}
        defaultValue={start.text}
        onChangeText={follow}
        onSubmitEditing={onSubmit}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        // react-native-web does not know `submitBehavior` yet.
        blurOnSubmit={!onSubmit}
        placeholder={placeholder}
        placeholderTextColor={colors.placeholder}
        keyboardAppearance={colors.scheme}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={2}
        style={styles.input}
      />
      {!isEmpty && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          color="muted"
          onPress={clear}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.ink, boxShadow: `0 0 0 1px ${colors.ink}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
