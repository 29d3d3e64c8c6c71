import { create } from 'zustand';

export type StreamStatus = 'connecting' | 'live' | 'reconnecting';

export const useStreamStore = create<{ status: StreamStatus }>(() => ({ status: 'connecting' }));
