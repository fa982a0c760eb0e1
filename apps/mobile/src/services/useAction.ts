import { useRef, useState } from "react";

import { showError } from "./errors";

interface Action<Arguments extends unknown[]> {
  runAction: (...args: Arguments) => void;
  isPending: boolean;
}

/** Runs a user's action once at a time, and shows its failure. */
export function useAction<Arguments extends unknown[]>(
  performAction: (...args: Arguments) => Promise<unknown>,
): Action<Arguments> {
  const [isPending, setIsPending] = useState(false);
  // The second tap of a double tap can arrive before the state has rendered.
  const isRunningRef = useRef(false);

  function runAction(...args: Arguments): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    void performAction(...args)
      .catch(showError)
      .finally(() => {
        isRunningRef.current = false;
        setIsPending(false);
      });
  }

  return { runAction, isPending };
}
