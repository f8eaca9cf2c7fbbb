import { useRef, useState } from 'react';

import { useToast } from './useToast';

interface AsyncAction<Arguments extends unknown[]> {
  run: (...actionArguments: Arguments) => void;
  isRunning: boolean;
}

/** Runs `action` once at a time, so a double tap does nothing, and shows `failureMessage` if it rejects. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<void>,
  failureMessage: string,
): AsyncAction<Arguments> {
  const showToast = useToast();
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  const run = (...actionArguments: Arguments): void => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    action(...actionArguments)
      .catch((error: unknown) => {
        console.warn('Asynchronous action failed', error);
        showToast({ message: failureMessage });
      })
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  };
  return { run, isRunning };
}

/** Lets pending state reach the screen, and touches reach the app, before more blocking work. */
export function waitForPaint(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
