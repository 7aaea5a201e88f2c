import { useEffect, useState } from 'react';

export const useClock = (): number => {
  const { now } = window.simulator.clock;
  const [time, setTime] = useState(now);
  useEffect(() => {
    const ticking = setInterval(() => setTime(now()), 250);
    return () => clearInterval(ticking);
  }, [now]);
  return time;
};

export const timeOfDay = (at: number): string => new Date(at).toLocaleTimeString('en-GB');
