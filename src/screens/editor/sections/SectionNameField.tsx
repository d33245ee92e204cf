import type { ComponentProps, ReactElement } from 'react';
import { Field } from '../../../components/controls/Field';
import { titleFault } from '../../../lib/model/song/titles';

type Props = Pick<ComponentProps<typeof Field>, 'onChangeText' | 'hint' | 'children'> & {
  value: string;
};

export function SectionNameField(props: Props): ReactElement {
  return (
    <Field
      label="Section name"
      placeholder="Verse, Chorus…"
      variant="body"
      error={titleFault(props.value)}
      {...props}
    />
  );
}
