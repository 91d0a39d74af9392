import { createContext, use } from 'react';

import type { DeviceRow } from '@/services/database/tables';

/** The part of the device row that decides what the app shows. */
export type DeviceProfile = Pick<DeviceRow, 'mode' | 'user' | 'premium' | 'cardReader'>;

export const DeviceScope = createContext<DeviceProfile | null>(null);

export function useDevice(): DeviceProfile {
  const device = use(DeviceScope);
  if (!device) throw new Error('useDevice needs RootProviders above it');
  return device;
}
