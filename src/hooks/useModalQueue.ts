import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useId,
  useState,
  useSyncExternalStore,
} from 'react';

interface QueuedModal {
  id: string;
  close: () => void;
}

interface ModalQueue {
  /** Returns a function that removes `modal` from the queue. */
  enqueue: (modal: QueuedModal) => () => void;
  getFirst: () => QueuedModal | undefined;
  subscribe: (listener: () => void) => () => void;
}

export function createModalQueue(): ModalQueue {
  let modals: QueuedModal[] = [];
  const listeners = new Set<() => void>();

  function setModals(nextModals: QueuedModal[]): void {
    modals = nextModals;
    listeners.forEach((listener) => listener());
  }

  return {
    enqueue(modal) {
      setModals([...modals, modal]);
      return () => setModals(modals.filter((other) => other !== modal));
    },
    getFirst: () => modals[0],
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

const rootQueue = createModalQueue();

/**
 * Every modal that is open over another. On iOS, dismissing a modal that still presents one
 * dismisses only the latter, and the former then blocks all touches.
 */
export const nestedModals = createModalQueue();

export const ModalQueueContext = createContext(rootQueue);

export function useFirstModal(queue: ModalQueue): QueuedModal | undefined {
  return useSyncExternalStore(queue.subscribe, queue.getFirst);
}

/**
 * iOS drops a modal that is presented while a sibling is open or closing, so siblings are presented
 * one at a time. `isPresented` stays true until the caller reports the dismissal.
 */
export function useModalQueue(
  isVisible: boolean,
  onClose: () => void,
): { isPresented: boolean; markDismissed: () => void } {
  const queue = use(ModalQueueContext);
  const navigation = use(NavigationContext);
  const id = useId();
  const isFirst = useSyncExternalStore(queue.subscribe, () => queue.getFirst()?.id === id);
  const [isPresented, setIsPresented] = useState(false);
  const closeModal = useEffectEvent(() => onClose());

  if (isVisible && isFirst && !isPresented) {
    setIsPresented(true);
  }

  const isQueued = isVisible || isPresented;
  useEffect(() => {
    if (!isQueued) return;
    const modal = { id, close: () => closeModal() };
    const queues = queue === rootQueue ? [queue] : [queue, nestedModals];
    const dequeueFunctions = queues.map(({ enqueue }) => enqueue(modal));
    return () => dequeueFunctions.forEach((dequeue) => dequeue());
  }, [id, isQueued, queue]);

  // A modal would cover the screen that a notification tap navigates to.
  useEffect(
    () => (isPresented ? navigation?.addListener('blur', () => closeModal()) : undefined),
    [isPresented, navigation],
  );

  return { isPresented, markDismissed: useCallback(() => setIsPresented(false), []) };
}
