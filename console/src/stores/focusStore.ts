import { createStore } from 'zustand';

/** Names the thread whose reply field takes the focus when it mounts. */
export const focusStore = createStore<{ threadId: string | null }>(() => ({ threadId: null }));
