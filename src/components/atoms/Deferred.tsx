import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/**
 * Renders `fallback` in a screen's first commit and `children` right after it, in a render that
 * React can interrupt. The screen's transition thus starts without waiting for `children`.
 */
export function Deferred({
  fallback = null,
  children,
}: PropsWithChildren<{ fallback?: ReactNode }>): ReactNode {
  return useDeferredValue(true, false) ? children : fallback;
}
