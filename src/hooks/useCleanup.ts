import { useEffect } from 'react';
import { askToRemoveFromPhotos } from '../interactions/askToRemoveFromPhotos';
import { selectIsCleanupDue } from '../store/cleanup/cleanupSelectors';
import { runCleanup } from '../store/cleanup/cleanupThunks';
import { useAppSelector } from './useAppSelector';
import { useRunThunk } from './useRunThunk';

/** Runs cleanup when a batch is due. It needs the UI, because every deletion asks the user. */
export function useCleanup(): void {
  const isDue = useAppSelector(selectIsCleanupDue);
  const runThunk = useRunThunk();
  useEffect(() => {
    if (isDue) void runThunk(runCleanup(askToRemoveFromPhotos));
  }, [isDue, runThunk]);
}
