import { createContext, use, useEffect, useId, useState, useSyncExternalStore } from 'react';

interface ModalQueue {
  /** Returns a function that removes `modalId` from the queue. */
  enqueue: (modalId: string) => () => void;
  getFirstId: () => string | undefined;
  subscribe: (listener: () => void) => () => void;
}

export function createModalQueue(): ModalQueue {
  let modalIds: string[] = [];
  const listeners = new Set<() => void>();

  function setModalIds(nextIds: string[]): void {
    modalIds = nextIds;
    listeners.forEach((listener) => listener());
  }

  return {
    enqueue(modalId) {
      setModalIds([...modalIds, modalId]);
      return () => setModalIds(modalIds.filter((id) => id !== modalId));
    },
    getFirstId: () => modalIds[0],
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export const ModalQueueContext = createContext(createModalQueue());

/**
 * iOS drops a modal that is presented while a sibling is open or closing, so siblings are presented
 * one at a time. `isPresented` stays true until the caller reports the dismissal.
 */
export function useModalQueue(isVisible: boolean): {
  isPresented: boolean;
  markDismissed: () => void;
} {
  const queue = use(ModalQueueContext);
  const modalId = useId();
  const isFirst = useSyncExternalStore(queue.subscribe, () => queue.getFirstId() === modalId);
  const [isPresented, setIsPresented] = useState(false);

  if (isVisible && isFirst && !isPresented) {
    setIsPresented(true);
  }

  const isQueued = isVisible || isPresented;
  useEffect(() => (isQueued ? queue.enqueue(modalId) : undefined), [isQueued, modalId, queue]);

  return { isPresented, markDismissed: () => setIsPresented(false) };
}
