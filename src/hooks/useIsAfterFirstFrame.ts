import { useEffect, useState } from 'react';

/** False until the calling component's first frame, for work that must not delay that frame. */
export function useIsAfterFirstFrame(): boolean {
  const [isAfterFirstFrame, setIsAfterFirstFrame] = useState(false);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setIsAfterFirstFrame(true));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return isAfterFirstFrame;
}
