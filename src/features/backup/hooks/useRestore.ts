import { useEffect, useState } from 'react';
import {
  discardRestoreFiles,
  planRestore,
  restoreBackup,
  type RestorePlan,
  type RestoreResult,
} from '../../../store/backup/restoreThunks';
import { useAppDispatch } from '../../../store/hooks';
import { useJob } from './useJob';

export function useRestore() {
  const dispatch = useAppDispatch();
  const { jobState, runJob } = useJob('restore');
  const [plan, setPlan] = useState<RestorePlan | null>(null);
  const [result, setResult] = useState<RestoreResult | null>(null);

  useEffect(() => () => void dispatch(discardRestoreFiles()), [dispatch]);

  /** Cancelling the picker keeps the previous file. */
  function chooseFile(): void {
    setPlan(null);
    void runJob(
      job => dispatch(planRestore(job)),
      newPlan => setPlan(newPlan ?? plan),
    );
  }

  function startRestore({ backup }: RestorePlan): void {
    setResult(null);
    void runJob(job => dispatch(restoreBackup(backup, job)), setResult);
  }

  return { jobState, plan, result, chooseFile, startRestore };
}
