import { createStore } from 'zustand/vanilla';

import type { Shortcut } from '@/constants/shortcuts';

export const baseLayer = 'base';

interface Binding {
  layer: string;
  shortcut: Shortcut;
  run: () => void;
}

interface LayersState {
  /** The screen, then each dialog above it. Only the top one gets shortcuts and shows the toast. */
  stack: string[];
  push: (layer: string) => () => void;
  bind: (binding: Binding) => () => void;
  press: (shortcut: Shortcut) => boolean;
}

export function createLayersStore(isAllowed: (shortcut: Shortcut) => boolean) {
  const bindings = new Set<Binding>();
  return createStore<LayersState>((set, get) => ({
    stack: [baseLayer],
    push(layer) {
      set(({ stack }) => ({ stack: [...stack, layer] }));
      return () => set(({ stack }) => ({ stack: stack.filter((other) => other !== layer) }));
    },
    bind(binding) {
      bindings.add(binding);
      return () => void bindings.delete(binding);
    },
    press(shortcut) {
      if (!isAllowed(shortcut)) return false;
      const top = get().stack.at(-1);
      const binding = [...bindings].findLast((each) => each.layer === top && each.shortcut === shortcut);
      binding?.run();
      return binding !== undefined;
    },
  }));
}
