import { createStore } from 'zustand/vanilla';

export interface ToastMessage {
  tone: 'success' | 'danger' | 'warning' | 'info';
  title: string;
  detail?: string;
  action?: { label: string; run: () => void };
}

interface ToastState {
  message: ToastMessage | undefined;
  /** Counts up, so that the same words shown twice start their time anew. */
  serial: number;
  show: (message: ToastMessage) => void;
  dismiss: () => void;
}

export const createToastStore = () =>
  createStore<ToastState>((set) => ({
    message: undefined,
    serial: 0,
    show: (message) => set(({ serial }) => ({ message, serial: serial + 1 })),
    dismiss: () => set({ message: undefined }),
  }));
