import { create } from 'zustand';
import type { AppSocket } from '@/lib/api/socket';

/** `openSocket` is null while there is no connection. */
export const useSocketStore = create<{ openSocket: AppSocket | null }>(() => ({
  openSocket: null,
}));
