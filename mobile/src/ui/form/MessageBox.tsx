import { useState, type Ref } from 'react';
import { TextInput, View } from 'react-native';
import { makeStyles, size, space, typography, useColors } from '../theme';
import { useBoxStyles } from './Labelled';
import { messageBoxTraits } from './message-box-traits';

interface MessageBoxProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onSend: () => void;
  ref?: Ref<TextInput>;
}

/** A text box that starts one line tall and grows, for a row with a Send button. */
export function MessageBox({ label, value, onChangeText, onSend, ref }: MessageBoxProps) {
  const colors = useColors();
  const box = useBoxStyles();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const { style, ...traits } = messageBoxTraits(onSend);
  return (
    <View style={[box.box, focused && box.focused, styles.fill]}>
      <TextInput
        {...traits}
        ref={ref}
        multiline
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.placeholder}
        keyboardAppearance={colors.scheme}
        maxFontSizeMultiplier={2}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, style]}
      />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  fill: { flex: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    maxHeight: size.control * 3,
    padding: space.md,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
