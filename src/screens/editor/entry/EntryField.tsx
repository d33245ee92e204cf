import { useRef, useState, type ReactElement } from 'react';
import {
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
  type TextInputKeyPressEvent,
} from 'react-native';
import { Button, IconButton } from '../../../components/controls/Button';
import { Field } from '../../../components/controls/Field';
import { apart, offerAt } from '../../../lib/model/song/entry';
import type { Offer } from '../../../lib/model/song/keys';
import { layout, space } from '../../../lib/theme';
import { KeyRow } from './KeyRow';
import { Offers } from './Offers';
import { actionFor } from './prompts';
import { fillsScreen, type Entry } from './useEntry';

const LOW_WINDOW = 450;
const TALL_WINDOW = 700;

type Props = {
  entry: Entry;
  prompt: string;
  offers: Offer[];
  canFocus: boolean;
  onClose: () => void;
};

/** One field for a chord, a line or a sheet. It grows into a page when it holds several lines. */
export function EntryField({
  entry: { draft, type, submit, add },
  prompt,
  offers,
  canFocus,
  onClose,
}: Props): ReactElement {
  const { purpose, text, error } = draft!;
  const isPage = fillsScreen(draft!);
  // On its side, a phone's keyboard leaves room for little more than the field and the keys.
  const { height } = useWindowDimensions();
  const hasRoom = height > LOW_WINDOW;
  // Chords can be added by taps alone, so the keyboard waits until the field is tapped.
  const [isTyping, setIsTyping] = useState(purpose.kind !== 'append' || text !== '');
  const caret = useRef({ start: text.length, end: text.length });
  // Set only to place the caret after a key of ours: a selection that is always set fights typing.
  const [selection, setSelection] = useState<{ start: number; end: number }>();

  function insert(pieceBetween: (before: string, after: string) => string): void {
    const [before, after] = [text.slice(0, caret.current.start), text.slice(caret.current.end)];
    const typed = before + pieceBetween(before, after);
    caret.current = { start: typed.length, end: typed.length };
    setSelection(caret.current);
    type(typed + after);
  }

  // react-native-web does not know submitBehavior.
  function submitOnEnter(event: TextInputKeyPressEvent): void {
    if (Platform.OS !== 'web' || isPage || event.nativeEvent.key !== 'Enter') return;
    event.preventDefault();
    submit();
  }

  const action = (
    <Button
      label={actionFor(purpose)}
      variant={isPage ? 'filled' : 'plain'}
      disabled={!text.trim()}
      onPress={submit}
      style={isPage && layout.fill}
    />
  );
  return (
    <View style={[styles.panel, isPage && layout.fill]}>
      <Field
        // A field takes the focus only as it is mounted.
        key={String(canFocus)}
        label={purpose.kind === 'rewrite' ? 'Chart as text' : 'Chords to add'}
        placeholder={purpose.kind === 'append' ? 'G D Em C' : 'Chord name'}
        variant={isPage ? 'body' : 'title'}
        value={text}
        onChangeText={type}
        selection={selection}
        onSelectionChange={({ nativeEvent }) => {
          caret.current = nativeEvent.selection;
          setSelection(undefined);
        }}
        // A field of one line would drop the line ends from a pasted sheet.
        multiline
        submitBehavior={isPage ? 'newline' : 'submit'}
        returnKeyType={isPage ? 'default' : 'done'}
        onSubmitEditing={submit}
        onKeyPress={submitOnEnter}
        fills={isPage}
        style={!isPage && styles.line}
        // Small and capital roots may not be mixed, and the chips type capitals. Words need neither.
        autoCapitalize={isPage ? 'sentences' : 'words'}
        autoFocus={isTyping && canFocus}
        onFocus={() => setIsTyping(true)}
        error={error}
        hint={hasRoom ? prompt : undefined}
      >
        {!isPage && action}
        {!isPage && <IconButton label="Stop typing" icon="close" tone="muted" onPress={onClose} />}
      </Field>
      <View style={styles.keys}>
        <Offers
          offers={offers}
          rows={isTyping || !hasRoom ? 1 : height > TALL_WINDOW ? 3 : 2}
          adds={!isPage && !text.trim()}
          onAdd={add}
          onType={(name) => insert((before, after) => offerAt(name, before, after))}
        />
        {isTyping && (
          <KeyRow onKey={(key) => insert((before) => (key === '|' ? apart(key, before) : key))} />
        )}
        {isPage && (
          <View style={[layout.row, styles.buttons]}>
            <Button label="Cancel" onPress={onClose} style={layout.fill} />
            {action}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: space.l, paddingBottom: space.s },
  // Its parts share a line where the screen is wide enough.
  keys: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
  buttons: { flexGrow: 1, flexBasis: 190, paddingTop: space.xs },
  line: { height: 52, paddingTop: space.m, textAlignVertical: 'top' },
});
