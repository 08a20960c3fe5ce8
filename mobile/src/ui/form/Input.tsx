import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Chip } from '../Chip';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { makeStyles, size, space, typography, useColors } from '../theme';
import { Labelled, layout, useBoxStyles, type LabelledProps } from './Labelled';
import { textAreaStyles } from './text-area-styles';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...VERBATIM, inputMode: 'email' },
  phone: { inputMode: 'tel' },
  url: { ...VERBATIM, inputMode: 'url' },
  integer: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  password: { ...VERBATIM, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM, autoComplete: 'new-password' },
} satisfies Record<string, TextInputProps>;

export interface InputProps extends Omit<LabelledProps, 'children'>, Omit<TextInputProps, 'style'> {
  label: string;
  /** Leaves the label to screen readers, as in a chat box. */
  hideLabel?: boolean;
  /** Chooses the keyboard, capitals and autocorrection. */
  kind?: keyof typeof KINDS;
  icon?: IconName;
  /** A button inside the box, after the text. */
  trailing?: ReactNode;
  /** Chips beneath the box. Tapping one fills it in, unless `onSuggestion` is given. */
  suggestions?: readonly string[];
  onSuggestion?: (suggestion: string) => void;
  ref?: Ref<TextInput>;
}

/** A labelled text box that needs no form. */
export function Input(props: InputProps) {
  const { label, hideLabel, hint, error, required, kind = 'text', icon, ...others } = props;
  const { trailing, suggestions = [], onSuggestion = props.onChangeText, ...input } = others;
  const colors = useColors();
  const box = useBoxStyles();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const secret = kind === 'password' || kind === 'newPassword';

  return (
    <View>
      <Labelled label={hideLabel ? undefined : label} {...{ hint, error, required }}>
        <View
          style={[
            box.box,
            focused && box.focused,
            error ? box.invalid : null,
            input.multiline && textAreaStyles.box,
          ]}
        >
          {icon && (
            <View style={styles.icon}>
              <Icon name={icon} />
            </View>
          )}
          <TextInput
            aria-label={label}
            aria-invalid={Boolean(error)}
            aria-required={required}
            // Most boxes are about someone else, whom the user's own saved details don't fit.
            autoComplete="off"
            secureTextEntry={secret && !revealed}
            placeholderTextColor={colors.placeholder}
            keyboardAppearance={colors.scheme}
            maxFontSizeMultiplier={2}
            {...KINDS[kind]}
            {...input}
            onFocus={(event) => {
              setFocused(true);
              input.onFocus?.(event);
            }}
            onBlur={(event) => {
              setFocused(false);
              input.onBlur?.(event);
            }}
            style={[styles.input, input.multiline && textAreaStyles.input]}
          />
          {secret && (
            <IconButton
              variant="plain"
              color="muted"
              repeatable
              icon={revealed ? 'eye-off-outline' : 'eye-outline'}
              label={revealed ? 'Hide what I typed' : 'Show what I typed'}
              onPress={() => setRevealed(!revealed)}
            />
          )}
          {trailing}
        </View>
      </Labelled>
      {suggestions.length > 0 && (
        <View style={layout.chips}>
          {suggestions.map((text) => (
            <Chip key={text} label={text} icon="add" onPress={() => onSuggestion?.(text)} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  icon: { paddingLeft: space.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2,
    padding: space.md,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The box shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
