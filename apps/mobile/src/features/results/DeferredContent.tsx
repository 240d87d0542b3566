import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` in an interruptible render after the first, so that they do not delay it. */
export function DeferredContent({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
