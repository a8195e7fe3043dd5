import { type RefObject, useCallback, useRef } from 'react';
import type { HostInstance, ScrollView, View } from 'react-native';

/** The refs for a `ScrollView`, and a way to scroll it just far enough to show something inside it. */
export function useReveal() {
  const ref = useRef<ScrollView>(null);
  const innerViewRef = useRef<View>(null) as RefObject<View>;

  const reveal = useCallback((part: HostInstance | null, marginBelow = 0) => {
    const frame = ref.current?.getNativeScrollRef()?.getBoundingClientRect();
    if (!part || !frame || !innerViewRef.current.contains(part)) return;
    const { top, bottom } = part.getBoundingClientRect();
    const hidden = Math.max(bottom + marginBelow - frame.bottom, 0) || Math.min(top - frame.top, 0);
    const scrolled = frame.top - innerViewRef.current.getBoundingClientRect().top;
    if (hidden !== 0) ref.current?.scrollTo({ y: scrolled + hidden, animated: false });
  }, []);

  return [{ ref, innerViewRef }, reveal] as const;
}
