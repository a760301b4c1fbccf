import { create } from 'zustand';
import { persist } from 'zustand/middleware';

export const usePreferenceStore = create(
  persist(() => ({ areShortcutsEnabled: true }), { name: 'sorrel.preferences' }),
);
