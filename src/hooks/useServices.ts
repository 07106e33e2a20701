import { useDispatch } from 'react-redux';
import type { Services } from '../services/Services';
import { getServices } from '../store/device/deviceThunks';
import type { AppDispatch } from '../store/types';

/** For capabilities and image URIs. Anything with an effect goes through a thunk. */
export function useServices(): Services {
  return useDispatch<AppDispatch>()(getServices());
}
