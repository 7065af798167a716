import { useEffect, useRef, useState } from 'react';
import type { ImportOptions } from '../../../domain/csv/importActions';
import { ImportError } from '../../../domain/csv/importError';
import type { ParsedRow } from '../../../domain/csv/parseRow';
import { importRows } from '../../../store/csv/importRows';
import { pickSheet, type PickedSheet } from '../../../store/csv/readSheet';
import { logDiagnostic } from '../../../store/documents/logDiagnostic';
import { noticeDismissed } from '../../../store/feedback/feedbackSlice';
import { useAppDispatch } from '../../../store/hooks';

export type ImportStep =
  | { name: 'choosing' }
  | { name: 'reading' }
  | { name: 'fileError'; error: ImportError }
  | { name: 'importing'; percent: number }
  | { name: 'saveError'; retry: () => void }
  | { name: 'done'; addedCount: number; rows: readonly ParsedRow[]; options: ImportOptions };

/** Runs the import's steps. While `choosing`, a picked `sheet` is previewed. */
export function useImport() {
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<ImportStep>({ name: 'choosing' });
  const [sheet, setSheet] = useState<PickedSheet | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Cancelling the picker keeps the previous file. */
  async function chooseFile(): Promise<void> {
    setStep({ name: 'reading' });
    try {
      setSheet((await dispatch(pickSheet())) ?? sheet);
      setStep({ name: 'choosing' });
    } catch (cause) {
      const error =
        cause instanceof ImportError ? cause : new ImportError('unreadable', String(cause));
      dispatch(logDiagnostic(`csv/${error.reason}`));
      setStep({ name: 'fileError', error });
    }
  }

  async function startImport(
    rows: readonly ParsedRow[],
    options: ImportOptions,
    earlierAddedCount = 0,
  ): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;

    function onProgress(fraction: number): void {
      const percent = Math.floor(fraction * 100);
      setStep(current =>
        current.name === 'importing' && current.percent === percent
          ? current
          : { name: 'importing', percent },
      );
    }

    onProgress(0);
    const result = await dispatch(importRows(rows, options, { signal, onProgress })).catch(() => ({
      isComplete: false,
      addedCount: 0,
    }));
    const addedCount = earlierAddedCount + result.addedCount;
    if (result.isComplete) {
      setStep({ name: 'done', addedCount, rows, options });
    } else if (!signal.aborted) {
      // The screen explains the failure, so the save's own notice would repeat it.
      dispatch(noticeDismissed());
      setStep({ name: 'saveError', retry: () => void startImport(rows, options, addedCount) });
    }
  }

  return { step, sheet, chooseFile, startImport, showPreview: () => setStep({ name: 'choosing' }) };
}
