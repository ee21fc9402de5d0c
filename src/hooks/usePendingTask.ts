import { useState } from 'react';

/** Returns whether `task` is running, and a function that starts it unless it already is. */
export function usePendingTask(task: () => Promise<unknown>): [boolean, () => void] {
  const [isPending, setIsPending] = useState(false);

  function startTask(): void {
    if (!isPending) {
      setIsPending(true);
      void task().finally(() => setIsPending(false));
    }
  }

  return [isPending, startTask];
}
