import { useEffect, useState } from 'react';
import { getPhoneTime, subscribeToField } from '../fakes/phone';
import { useDevice } from './useDevice';

const REFRESH_INTERVAL_MS = 10_000;

export function usePhoneTime(): number {
  const { phone } = useDevice();
  const [time, setTime] = useState(() => getPhoneTime(phone));

  useEffect(() => {
    const refreshTime = () => setTime(getPhoneTime(phone));
    const timer = setInterval(refreshTime, REFRESH_INTERVAL_MS);
    const unsubscribe = subscribeToField(phone, 'clockOffsetMs', refreshTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [phone]);

  return time;
}
