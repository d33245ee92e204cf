import { useState, type ReactElement, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import {
  layout,
  MAX_CONTROL_TEXT_SCALE,
  size,
  space,
  themedStyles,
  type,
  useColors,
} from '../../lib/theme';
import { LiveText } from '../feedback/LiveText';
import { useSize } from '../hooks/useSize';
import { fittingSize, useTextScale } from '../text/textWidth';

type Props = TextInputProps & {
  label: string;
  variant?: 'chord' | 'title' | 'body';
  /** Takes all the height there is, for a page of text. */
  fills?: boolean;
  /** Shrinks the type so that the text stays in view. */
  fits?: boolean;
  error: string | null;
  /** Shown under the field when there is no error. */
  hint?: string;
  /** Controls at the end of the field. */
  children?: ReactNode;
};

/** A name field. With a hint its message line is always there, so that an error moves nothing. */
export function Field({
  label,
  variant = 'title',
  error,
  hint,
  fills,
  fits,
  children,
  ...input
}: Props): ReactElement {
  const color = useColors();
  const styles = useStyles();
  const [hasFocus, setHasFocus] = useState(false);
  const [measured, onLayout] = useSize();
  const scale = useTextScale();
  const fitting =
    fits &&
    measured &&
    fittingSize(
      input.value || input.placeholder || '',
      measured.width / scale,
      type[variant].fontSize,
    );
  return (
    <View style={fills && layout.fill}>
      <View
        style={[
          styles.line,
          fills && styles.page,
          hasFocus && styles.focused,
          !!error && styles.faulty,
        ]}
      >
        <TextInput
          aria-label={label}
          autoCorrect={false}
          autoComplete="off"
          spellCheck={false}
          returnKeyType="done"
          // Or Android, on its side, would replace the screen with a bare field.
          disableFullscreenUI
          placeholderTextColor={color.muted}
          selectionColor={color.outline}
          cursorColor={color.accent}
          maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
          onBlur={() => setHasFocus(false)}
          onLayout={fits ? onLayout : undefined}
          {...input}
          onFocus={(event) => {
            setHasFocus(true);
            input.onFocus?.(event);
          }}
          style={[
            type[variant],
            styles.input,
            !input.value && styles.empty,
            fills && styles.pageText,
            !!fitting && { fontSize: Math.max(type.body.fontSize / scale, fitting) },
            input.style,
          ]}
        />
        {children}
      </View>
      <View style={!!error || hint !== undefined ? styles.message : layout.hidden}>
        <LiveText
          role={error ? 'alert' : undefined}
          variant="caption"
          tone={error ? 'danger' : 'muted'}
          numberOfLines={3}
          maxFontSizeMultiplier={1.15}
          spoken={error ?? ''}
          style={layout.fill}
        >
          {error ?? hint ?? ''}
        </LiveText>
      </View>
    </View>
  );
}

const useStyles = themedStyles((color) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: color.outline,
  },
  page: { flex: 1, alignItems: 'stretch' },
  pageText: { paddingVertical: space.s, lineHeight: 24, textAlignVertical: 'top' },
  // Or the placeholder would look as if it had been typed.
  empty: { fontWeight: '400' },
  focused: { borderColor: color.accent },
  faulty: { borderColor: color.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.header - 1,
    padding: 0,
    color: color.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  message: { minHeight: 28, flexDirection: 'row', alignItems: 'center' },
}));
