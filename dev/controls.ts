import { create } from 'zustand';
import { persist } from 'zustand/middleware';

export const GPS_MODES = {
  good: 'Good fix (8 m)',
  poor: 'Poor fix (240 m)',
  timeout: 'No fix until this is changed',
  denied: 'Permission denied',
  off: 'Location switched off',
};

interface Controls {
  gps: keyof typeof GPS_MODES;
  online: boolean;
}

/** What the stand-ins pretend the phone is doing. */
export const useControls = create(
  persist((): Controls => ({ gps: 'good', online: true }), { name: 'dev-controls' }),
);
