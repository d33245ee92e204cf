import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { color, MAX_CONTROL_TEXT_SCALE, size, space, type } from '../lib/theme';
import { LiveText } from './LiveText';

type Props = TextInputProps & {
  label: string;
  variant?: 'chord' | 'title';
  error: string | null;
  /** Shown under the field when there is no error. */
  hint?: string;
  /** Controls at the end of the field. */
  children?: ReactNode;
};

/** A name field. Its message line is always there, so that an error moves nothing. */
export function Field({
  label,
  variant = 'title',
  error,
  hint,
  children,
  ...input
}: Props): ReactElement {
  const [hasFocus, setHasFocus] = useState(false);
  return (
    <View>
      <View style={[styles.line, hasFocus && styles.focused, !!error && styles.faulty]}>
        <TextInput
          aria-label={label}
          autoCorrect={false}
          autoComplete="off"
          spellCheck={false}
          returnKeyType="done"
          keyboardAppearance="dark"
          placeholderTextColor={color.faded}
          selectionColor={color.outline}
          cursorColor={color.abalone}
          maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
          onFocus={() => setHasFocus(true)}
          onBlur={() => setHasFocus(false)}
          {...input}
          style={[type[variant], styles.input]}
        />
        {children}
      </View>
      <View style={styles.message}>
        <LiveText
          role={error ? 'alert' : undefined}
          variant="caption"
          tone={error ? 'coral' : 'faded'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.15}
          spoken={error ?? ''}
        >
          {error ?? hint ?? ''}
        </LiveText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: color.outline,
  },
  focused: { borderColor: color.abalone },
  faulty: { borderColor: color.coral },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch + space.s,
    padding: 0,
    color: color.pearl,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  message: { height: 36, justifyContent: 'center' },
});
