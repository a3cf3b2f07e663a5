import {useEffect, useRef, useState} from 'react';

import type {ProgressListener} from '../../domain/import/progress';
import type {Translations} from '../../i18n/en';

export interface TaskProgress {
  name: Exclude<
    keyof Translations['importing']['progress'],
    'cancelHint' | 'finishing'
  >;
  fraction: number;
}

export interface CancellableTask {
  /** Null while no task runs. */
  progress: TaskProgress | null;
  /** False once a task has reported 1, after which it may have written. */
  isCancellable: boolean;
  /** A cancelled task calls neither `onSuccess` nor `onError`. */
  run<Result>(
    name: TaskProgress['name'],
    task: (onProgress: ProgressListener) => Promise<Result>,
    handlers: {onSuccess?(result: Result): void; onError(error: unknown): void},
  ): Promise<void>;
  cancel(): void;
}

// A touch waits at most this long, plus one batch of rows.
const MAX_BLOCKING_MS = 50;

/** Runs one long task at a time, in slices between which the UI renders and takes touches. */
export function useCancellableTask(): CancellableTask {
  const [progress, setProgress] = useState<TaskProgress | null>(null);
  const currentRunRef = useRef<symbol | null>(null);
  useEffect(
    () => () => {
      currentRunRef.current = null;
    },
    [],
  );

  const endRun = (): void => {
    currentRunRef.current = null;
    setProgress(null);
  };

  const run: CancellableTask['run'] = async (
    name,
    task,
    {onSuccess, onError},
  ) => {
    if (currentRunRef.current) {
      return;
    }
    const runId = Symbol(name);
    const isCurrent = (): boolean => currentRunRef.current === runId;
    let lastYieldMs = 0;
    const onProgress: ProgressListener = async fraction => {
      if (
        isCurrent() &&
        (fraction === 1 || Date.now() - lastYieldMs > MAX_BLOCKING_MS)
      ) {
        setProgress({name, fraction});
        await new Promise<void>(resolve => setTimeout(resolve, 0));
        lastYieldMs = Date.now();
      }
      if (!isCurrent()) {
        throw new Error(`Task ${name} was cancelled at fraction=${fraction}`);
      }
    };

    currentRunRef.current = runId;
    try {
      await onProgress(0);
      const result = await task(onProgress);
      if (isCurrent()) {
        onSuccess?.(result);
      }
    } catch (error) {
      if (isCurrent()) {
        onError(error);
      }
    }
    if (isCurrent()) {
      endRun();
    }
  };

  return {
    progress,
    isCancellable: progress !== null && progress.fraction < 1,
    run,
    cancel: endRun,
  };
}
