import type { ComponentProps, ReactElement } from 'react';
import { Field } from './Field';

/** Capitals stay off: the root may be typed in either case, and a capital M changes the chord. */
export function ChordField(props: ComponentProps<typeof Field>): ReactElement {
  return <Field placeholder="Chord name" autoCapitalize="none" {...props} />;
}
