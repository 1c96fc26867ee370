import { useEffect, useState, type ComponentType } from 'react';

/**
 * A component whose code loads when it is first shown, which keeps it off the launch path.
 * `React.lazy` would do, but Suspense holds its fallback for 300 ms however quick the load.
 */
export function deferred<Props extends object>(load: () => Promise<ComponentType<Props>>) {
  let loaded: { Component?: ComponentType<Props>; error?: unknown } = {};
  return function Deferred(props: Props) {
    const [{ Component, error }, setState] = useState(loaded);
    useEffect(() => {
      if (Component) return;
      load().then(
        (component) => setState((loaded = { Component: component })),
        (reason: unknown) => setState({ error: reason }),
      );
    }, [Component]);
    if (error) throw error;
    return Component ? <Component {...props} /> : null;
  };
}
