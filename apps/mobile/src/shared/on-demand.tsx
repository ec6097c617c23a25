import { useEffect, useReducer, type ComponentType, type ReactElement } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

/** A component whose code loads when first needed. `React.lazy` would hold it back for 300 ms after a fallback. */
export function onDemand<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): (props: Props) => ReactElement | null {
  let Loaded: ComponentType<Props> | undefined;
  const loadOnce = async (): Promise<unknown> => (Loaded ??= await load());

  return function Loader(props: Props): ReactElement | null {
    const [Shown, show] = useReducer(() => Loaded, Loaded);
    const { showBoundary } = useErrorBoundary();
    useEffect(() => {
      if (!Shown) loadOnce().then(show, showBoundary);
    }, [Shown, showBoundary]);
    return Shown ? <Shown {...props} /> : null;
  };
}
