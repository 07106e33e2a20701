import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Device } from '../browser/Device';
import type { PhoneState } from '../fakes/phoneState';

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = use(DeviceContext);
  if (!device) throw new Error('useDevice requires a DeviceContext provider');
  return device;
}

export function usePhoneField<Field extends keyof PhoneState>(
  field: Field,
): PhoneState[Field] {
  return useStore(useDevice().phone, state => state[field]);
}
