import {useRef, useState} from 'react';

/** Runs one task at a time. A second tap during the task does nothing. */
export function useExclusiveTask() {
  // State alone would miss a second tap that arrives before the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runTask(task: () => Promise<void>): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await task();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return {isRunning, runTask};
}
