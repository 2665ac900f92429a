import { type ReactNode, startTransition, useEffect, useState } from 'react';

/** For content below the first screenful: it is drawn just after, so it does not hold that up. */
export function Later({ children }: { children: ReactNode }): ReactNode {
  const [due, setDue] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setDue(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return due && children;
}
