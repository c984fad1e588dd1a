import { useRef } from 'react';

/** Runs an action after a modal has left the screen. Pass `runDeferredAction` as its `onClosed`. */
export function useDeferredAction(closeModal: () => void) {
  const deferredAction = useRef<() => void>(null);

  function closeAndDeferAction(action: () => void) {
    deferredAction.current = action;
    closeModal();
  }

  function runDeferredAction() {
    const action = deferredAction.current;
    deferredAction.current = null;
    action?.();
  }

  return { closeAndDeferAction, runDeferredAction };
}
