import { useEffect, useState } from 'react';

/** False until the component's first frame is on screen. Work below the fold can wait for it. */
export function useHasPainted() {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    // A frame's callback runs before its paint, so the second one follows the first paint.
    let frameId = requestAnimationFrame(() => {
      frameId = requestAnimationFrame(() => setHasPainted(true));
    });
    return () => cancelAnimationFrame(frameId);
  }, []);
  return hasPainted;
}
