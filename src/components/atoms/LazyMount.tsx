import { useState, type PropsWithChildren, type ReactNode } from 'react';

/** Mounts `children` when `isNeeded` is first true, and keeps them, so that a sheet can animate out. */
export function LazyMount({
  isNeeded,
  children,
}: PropsWithChildren<{ isNeeded: boolean }>): ReactNode {
  const [wasNeeded, setWasNeeded] = useState(isNeeded);
  if (isNeeded && !wasNeeded) setWasNeeded(true);
  return wasNeeded && children;
}
