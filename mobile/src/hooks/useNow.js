import { useEffect, useState } from 'react';

/** The time, as a Date that moves on every `seconds`. */
export function useNow(seconds = 30) {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), seconds * 1000);
    return () => clearInterval(timer);
  }, [seconds]);
  return now;
}
