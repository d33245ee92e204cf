import { Fragment, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { Sheet } from './Sheet';

export type SheetState<Name> = {
  /** It stays while the sheet slides away. */
  name: Name | null;
  isOpen: boolean;
  open: (name: Name) => void;
  close: () => void;
  /** Acts once the sheet has gone. Until then it holds the keyboard's focus. */
  closeThen: (act: () => void) => void;
  onHidden?: () => void;
};

export function useSheets<Name extends string>(): SheetState<Name> {
  const [state, setState] = useState<Pick<SheetState<Name>, 'name' | 'isOpen' | 'onHidden'>>({
    name: null,
    isOpen: false,
  });
  return {
    ...state,
    open: useCallback((name) => setState({ name, isOpen: true }), []),
    close: useCallback(() => setState((last) => ({ ...last, isOpen: false })), []),
    closeThen: (onHidden) => setState({ name: state.name, isOpen: false, onHidden }),
  };
}

type Props<Name extends string> = {
  state: SheetState<Name>;
  sheets: Record<Name, [title: string, content: ReactNode]>;
};

/** A screen's sheets, as one. So one can lead to another, which iOS refuses while a sheet is closing. */
export function Sheets<Name extends string>({
  state: { name, isOpen, close, onHidden },
  sheets,
}: Props<Name>): ReactElement | null {
  if (!name) return null;
  const [title, content] = sheets[name];
  return (
    <Sheet title={title} visible={isOpen} onClose={close} onHidden={onHidden}>
      <Fragment key={name}>{content}</Fragment>
    </Sheet>
  );
}
