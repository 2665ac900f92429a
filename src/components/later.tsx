import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, startTransition, useEffect, useState } from 'react';

/** A read that never ends must not hide the content for good. */
const MOST_FRAMES = 15;

/** For content below the first screenful: it is drawn once what is above has loaded and been painted. */
export function Later({ children }: { children: ReactNode }): ReactNode {
  const client = useQueryClient();
  const [due, setDue] = useState(false);
  useEffect(() => {
    let frames = 0;
    let frame = requestAnimationFrame(function check() {
      if (client.isFetching() > 0 && ++frames < MOST_FRAMES) frame = requestAnimationFrame(check);
      else startTransition(() => setDue(true));
    });
    return () => cancelAnimationFrame(frame);
  }, [client]);
  return due && children;
}
