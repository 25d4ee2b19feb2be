import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/**
 * Leaves `children` out of a screen's first commit and renders them right after it, in a render
 * that React can interrupt. The screen's transition thus starts without waiting for them.
 */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) && children;
}
