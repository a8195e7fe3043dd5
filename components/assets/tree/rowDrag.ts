import { impactAsync } from 'expo-haptics';
import type { RefObject } from 'react';
import { createStore } from 'zustand/vanilla';

import type { VirtualListRef } from '@/components/ui/VirtualList';

import { dragGesture } from './dragGesture';

const edge = { height: 56, pointsPerMs: 1.2, longestFrameMs: 50 };

interface DragState<Row> {
  listHeight: number;
  /** The row that may be lifted at this distance from the top of the content. */
  rowAt?: (offset: number) => Row | undefined;
  onDrop?: (held: Held<Row>) => void;
  held?: Held<Row>;
  /** From the top of the list's window. */
  pointer: number;
}

/** Where a row was taken and where it is now, from the top of the content. */
export interface Held<Row> {
  row: Row;
  from: number;
  to: number;
}

/** From -1 at the top of the window to 1 at the bottom, and 0 away from both edges. */
function edgeDepth(pointer: number, listHeight: number): number {
  const beyond = Math.min(pointer - edge.height, 0) + Math.max(pointer - listHeight + edge.height, 0);
  return Math.max(-1, Math.min(1, beyond / edge.height));
}

/** Dragging in a virtual list. The gesture belongs to the list, since a row is recycled once it scrolls away. */
export function createRowDrag<Row>(list: RefObject<VirtualListRef | null>) {
  const store = createStore<DragState<Row>>(() => ({ listHeight: 0, pointer: 0 }));
  const scrolled = () => list.current?.getState().scroll ?? 0;
  let touchedAt = 0;

  function move(pointer: number) {
    store.setState(({ held }) => ({ pointer, held: held && { ...held, to: pointer + scrolled() } }));
  }

  function scrollAtEdges(since: number, restingDepth: number) {
    requestAnimationFrame((now) => {
      const { held, pointer, listHeight } = store.getState();
      if (!held) return;
      const depth = edgeDepth(pointer, listHeight);
      // A row that is lifted beside an edge scrolls nothing until it is moved further out.
      if (depth * (depth - restingDepth) > 0) {
        const step = depth * edge.pointsPerMs * Math.min(now - since, edge.longestFrameMs);
        void list.current?.scrollToOffset({ offset: Math.max(0, scrolled() + step), animated: false });
      }
      if (held.to !== pointer + scrolled()) move(pointer);
      scrollAtEdges(now, depth === 0 ? 0 : restingDepth);
    });
  }

  const gesture = dragGesture({
    touch: (pointer) => void (touchedAt = pointer),
    lift(pointer) {
      const { rowAt, listHeight } = store.getState();
      const from = touchedAt + scrolled();
      const row = rowAt?.(from);
      if (row === undefined) return;
      void impactAsync();
      store.setState({ pointer, held: { row, from, to: pointer + scrolled() } });
      requestAnimationFrame((now) => scrollAtEdges(now, edgeDepth(touchedAt, listHeight)));
    },
    move,
    release(dropped) {
      const { held, onDrop } = store.getState();
      if (dropped && held) onDrop?.(held);
      // After the click with which a browser ends a drag, so that a row can tell that from a press.
      setTimeout(() => store.setState({ held: undefined }));
    },
  });

  return { store, gesture, isHeld: () => store.getState().held !== undefined };
}

export type RowDrag<Row> = ReturnType<typeof createRowDrag<Row>>;
