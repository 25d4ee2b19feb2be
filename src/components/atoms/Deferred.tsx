import {
  startTransition,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

type Props = PropsWithChildren<{ fallback?: ReactNode }>;

/**
 * Leaves `children` out of the commit that mounts it and renders them right after, in a render that
 * React can interrupt. A nested Deferred adds a further commit; with `useDeferredValue` it would not.
 */
export function Deferred({ fallback, children }: Props): ReactNode {
  const [isShown, setIsShown] = useState(false);
  useEffect(() => startTransition(() => setIsShown(true)), []);
  return isShown ? children : fallback;
}
