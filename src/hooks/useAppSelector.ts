import { useSelector } from 'react-redux';
import { selectNow } from '../store/device/deviceSlice';
import { selectScreenshot } from '../store/library/librarySelectors';
import type { RootState } from '../store/types';

export const useAppSelector = useSelector.withTypes<RootState>();

export const useNow = () => useAppSelector(selectNow);

export const useScreenshot = (id: string) =>
  useAppSelector(state => selectScreenshot(state, id));
