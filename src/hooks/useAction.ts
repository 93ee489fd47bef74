import { useRef, useState } from 'react';

import { hideStatusToast, showToast } from '@/stores/toast.store';

export interface ActionOptions<Input, Result> {
  /** Shown in a toast when the task rejects. */
  errorMessage: string | ((error: unknown) => string);
  onSuccess?(result: Result, input: Input): void;
}

export interface Action<Input> {
  /** Never rejects. A call is ignored while another is running, so a double tap runs once. */
  run(input: Input): Promise<void>;
  isRunning: boolean;
}

/** Wraps an asynchronous task that the user starts. */
export function useAction<Input = void, Result = void>(
  task: (input: Input) => Promise<Result>,
  { errorMessage, onSuccess }: ActionOptions<Input, Result>,
): Action<Input> {
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the render that `setIsRunning` schedules.
  const isRunningRef = useRef(false);

  async function run(input: Input) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    hideStatusToast();
    try {
      const result = await task(input);
      onSuccess?.(result, input);
    } catch (error) {
      const message = typeof errorMessage === 'string' ? errorMessage : errorMessage(error);
      showToast({ message, isError: true });
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
