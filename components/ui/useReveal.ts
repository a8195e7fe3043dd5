import { type RefObject, useCallback, useRef } from 'react';
import type { HostInstance, ScrollView, View } from 'react-native';

/** Refs for a `ScrollView` and its content, and a way to scroll just far enough to show a part of that. */
export function useReveal() {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null) as RefObject<View>;

  const reveal = useCallback((part: HostInstance | null, marginBelow: number) => {
    const frame = scroll.current?.getNativeScrollRef()?.getBoundingClientRect();
    if (!part || !frame || !content.current.contains(part)) return;
    const { top, bottom } = part.getBoundingClientRect();
    const hidden = Math.max(bottom + marginBelow - frame.bottom, 0) || Math.min(top - frame.top, 0);
    const scrolled = frame.top - content.current.getBoundingClientRect().top;
    if (hidden !== 0) scroll.current?.scrollTo({ y: scrolled + hidden, animated: false });
  }, []);

  return { scroll, content, reveal };
}
