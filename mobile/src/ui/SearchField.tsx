import { memo, useImperativeHandle, useRef, useState, type Ref } from 'react';
import { TextInput, View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { makeStyles, radius, size, space, typography, useColors } from './theme';
import { useSteady } from './use-steady';

export interface SearchFieldProps {
  value: string;
  onChangeText: (value: string) => void;
  /** Also the field's spoken name. */
  placeholder?: string;
  /** The keyboard's Search key. The field keeps its focus, ready for the next name. */
  onSubmit?: () => void;
  autoFocus?: boolean;
  ref?: Ref<TextInput | null>;
}

export function SearchField(props: SearchFieldProps) {
  const { value, onChangeText, placeholder = 'Search', onSubmit, autoFocus, ref } = props;
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const input = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => input.current, []);

  const clear = useSteady(() => {
    onChangeText('');
    input.current?.focus();
  });

  return (
    <View style={[styles.field, focused && styles.focused]}>
      <Icon name="search" size={18} color="muted" />
      <TextInput
        ref={input}
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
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
      {value !== '' && <Clear onPress={clear} />}
    </View>
  );
}

const Clear = memo(function Clear({ onPress }: { onPress(): void }) {
  return (
    <IconButton
      icon="close-circle"
      label="Clear search"
      variant="plain"
      color="muted"
      onPress={onPress}
    />
  );
});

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
