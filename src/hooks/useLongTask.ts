import { useCallback, useEffect, useRef, useState } from 'react';

import type { ProgressReporter } from '../domain/chunks';
import { waitForPaint } from './useAsyncAction';

/** Each yield costs a frame, so a task yields only this often. */
const YIELD_INTERVAL_MS = 50;

class TaskCancelledError extends Error {}

interface LongTask {
  /** The running task's completed fraction. */
  progress: number;
  /** Cancels the previous task. A cancelled task stops at its next progress report, silently. */
  runTask: (task: (reportProgress: ProgressReporter) => Promise<void>) => Promise<void>;
  cancelTask: () => void;
}

export function useLongTask(): LongTask {
  const [progress, setProgress] = useState(0);
  const currentTaskIdRef = useRef(0);
  const cancelTask = useCallback(() => void (currentTaskIdRef.current += 1), []);
  useEffect(() => cancelTask, [cancelTask]);

  const runTask: LongTask['runTask'] = async (task) => {
    cancelTask();
    const taskId = currentTaskIdRef.current;
    let lastYieldTime = -Infinity;
    const reportProgress = async (fraction: number): Promise<void> => {
      if (performance.now() - lastYieldTime >= YIELD_INTERVAL_MS) {
        setProgress(fraction);
        await waitForPaint();
        lastYieldTime = performance.now();
      }
      if (taskId !== currentTaskIdRef.current) throw new TaskCancelledError();
    };
    try {
      await reportProgress(0);
      await task(reportProgress);
    } catch (error) {
      if (!(error instanceof TaskCancelledError)) throw error;
    }
  };
  return { progress, runTask, cancelTask };
}
