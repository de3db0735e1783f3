import {useEffect, useState} from 'react';

/** False until the frame after the caller's first frame, so that slow work can wait. */
export function useIsPainted(): boolean {
  const [isPainted, setIsPainted] = useState(false);
  useEffect(() => {
    let frameId = requestAnimationFrame(() => {
      frameId = requestAnimationFrame(() => setIsPainted(true));
    });
    return () => cancelAnimationFrame(frameId);
  }, []);
  return isPainted;
}
