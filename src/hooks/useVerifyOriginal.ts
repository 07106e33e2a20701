import { useEffect } from 'react';
import { verifyOriginal } from '../store/cleanup/verifyOriginals';
import { useNow } from './useAppSelector';
import { useRunThunk } from './useRunThunk';

/** Skips the rows that only scroll past. */
const VERIFICATION_DELAY_MS = 300;

/** Keeps "Original removed" current for a record on screen. Listing a whole album takes too long. */
export function useVerifyOriginal(screenshotId: string): void {
  const runThunk = useRunThunk();
  // `now` changes every minute, and on each return to the app.
  const now = useNow();
  useEffect(() => {
    const timer = setTimeout(
      () => void runThunk(verifyOriginal(screenshotId)),
      VERIFICATION_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [now, runThunk, screenshotId]);
}
