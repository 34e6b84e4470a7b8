import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 250;

/** Typed text as it was at the last pause, so that the server is not asked at every letter. */
export function useDebounced(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}
