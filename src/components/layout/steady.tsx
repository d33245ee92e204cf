import { memo, useMemo, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { useLatest } from '../hooks/useLatest';

type Handler = (...args: unknown[]) => unknown;
type Props = Record<string, unknown>;

/** Like `memo`, but a new handler such as `onPress` does not redraw the part. The latest one is called. */
export function steady<Part extends (props: never) => ReactNode>(Part: Part): Part {
  const Drawn = memo(Part as unknown as ComponentType<Props>);
  function Steady(props: Props): ReactElement {
    const call = useLatest((name: string, args: unknown[]) => (props[name] as Handler)?.(...args));
    const names = Object.keys(props)
      .filter((name) => name.startsWith('on') && typeof props[name] === 'function')
      .join();
    const handlers = useMemo(() => {
      const forward = (name: string): [string, Handler] => [name, (...args) => call(name, args)];
      return names ? Object.fromEntries(names.split(',').map(forward)) : {};
    }, [names, call]);
    return <Drawn {...props} {...handlers} />;
  }
  return Steady as unknown as Part;
}
