import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { ColorScheme } from '@/theme/tokens';
import { createPersistOptions } from './persist-options';

export type Appearance = ColorScheme | 'system';

interface AppearanceState {
  appearance: Appearance;
}

export const useAppearanceStore = create<AppearanceState>()(
  persist(
    (): AppearanceState => ({ appearance: 'system' }),
    createPersistOptions({ name: 'semestay.appearance', version: 1 }),
  ),
);

export function setAppearance(appearance: Appearance): void {
  useAppearanceStore.setState({ appearance });
}
