import { Fragment, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { Dialog } from './Dialog';

export type DialogState<Name> = {
  /** It stays while the dialog slides away. */
  name: Name | null;
  isOpen: boolean;
  open: (name: Name) => void;
  close: () => void;
  /** Acts once the dialog has gone. Until then it holds the keyboard's focus. */
  closeThen: (act: () => void) => void;
  onHidden?: () => void;
};

export function useDialogs<Name extends string>(): DialogState<Name> {
  const [state, setState] = useState<Pick<DialogState<Name>, 'name' | 'isOpen' | 'onHidden'>>({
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
  state: DialogState<Name>;
  dialogs: Record<Name, [title: string, content: ReactNode]>;
};

/** A screen's dialogs share one modal, because iOS cannot open a second while the first is closing. */
export function Dialogs<Name extends string>({
  state: { name, isOpen, close, onHidden },
  dialogs,
}: Props<Name>): ReactElement | null {
  if (!name) return null;
  const [title, content] = dialogs[name];
  return (
    <Dialog title={title} visible={isOpen} onClose={close} onHidden={onHidden}>
      <Fragment key={name}>{content}</Fragment>
    </Dialog>
  );
}
