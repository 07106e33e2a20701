import { useState } from 'react';
import { useStore } from 'zustand';
import type { Phone } from '../fakes/phone';

/** Counts how often the app has opened Settings since the mount, or since `resetCount`. */
export function useSettingsRequestCount(
  phone: Phone,
): [count: number, resetCount: () => void] {
  const totalCount = useStore(phone, state => state.settingsOpenCount);
  const [baseCount, setBaseCount] = useState(totalCount);
  return [totalCount - baseCount, () => setBaseCount(totalCount)];
}
