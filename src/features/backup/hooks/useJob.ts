import { useCallback, useEffect, useRef, useState } from 'react';
import { BackupError, type BackupErrorReason } from '../../../domain/backupError';
import type { Job, JobPhase } from '../../../store/backup/job';
import { logDiagnostic } from '../../../store/documents/logDiagnostic';
import { useAppDispatch } from '../../../store/hooks';

export interface JobProgress {
  phase: JobPhase;
  percent: number;
}

export type JobState =
  | { status: 'idle' }
  | { status: 'running'; progress: JobProgress | null }
  | { status: 'failed'; reason: BackupErrorReason | 'unknown' };

/** Runs one job at a time and tracks its state. Unmounting cancels it. */
export function useJob(diagnosticPrefix: 'backup' | 'restore') {
  const dispatch = useAppDispatch();
  const [jobState, setJobState] = useState<JobState>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Cancels a running job, or clears a failure. */
  const resetJob = useCallback(() => {
    controllerRef.current?.abort();
    setJobState({ status: 'idle' });
  }, []);

  /** Calls `onSuccess` unless the job fails or is cancelled. */
  async function runJob<Result>(
    operation: (job: Job) => Promise<Result>,
    onSuccess: (result: Result) => void,
  ): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    let progress: JobProgress | null = null;

    function onProgress(phase: JobPhase, fraction: number): void {
      const percent = Math.floor(fraction * 100);
      if (!signal.aborted && (phase !== progress?.phase || percent !== progress.percent)) {
        progress = { phase, percent };
        setJobState({ status: 'running', progress });
      }
    }

    setJobState({ status: 'running', progress });
    try {
      const result = await operation({ signal, onProgress });
      if (!signal.aborted) {
        setJobState({ status: 'idle' });
        onSuccess(result);
      }
    } catch (error) {
      if (!signal.aborted) {
        const reason = error instanceof BackupError ? error.reason : 'unknown';
        dispatch(logDiagnostic(`${diagnosticPrefix}/${reason}`));
        setJobState({ status: 'failed', reason });
      }
    }
  }

  return { jobState, runJob, resetJob };
}
