import { useEffect, useReducer, type ComponentType, type ReactElement } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

export interface OnDemand<Props> {
  (props: Props): ReactElement | null;
  preload(): Promise<unknown>;
}

/** A component whose code loads when first needed. `React.lazy` would hold it back for 300 ms after a fallback. */
export function onDemand<Props extends object>(load: () => Promise<ComponentType<Props>>): OnDemand<Props> {
  let Loaded: ComponentType<Props> | undefined;
  const preload = async (): Promise<unknown> => (Loaded ??= await load());

  function Loader(props: Props): ReactElement | null {
    const [Shown, show] = useReducer(() => Loaded, Loaded);
    const { showBoundary } = useErrorBoundary();
    useEffect(() => {
      if (!Shown) preload().then(show, showBoundary);
    }, [Shown, showBoundary]);
    return Shown ? <Shown {...props} /> : null;
  }
  return Object.assign(Loader, { preload });
}
