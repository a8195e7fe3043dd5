import { type RefObject, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, type ScrollViewProps, TextInput, type View } from 'react-native';

/** Room for the field's error below it. */
const margin = 40;

/** The on-screen keyboard shrinks the page. This then scrolls the focused field back into what is left. */
export function FormScroll(props: ScrollViewProps) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null) as RefObject<View>;

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const field = TextInput.State.currentlyFocusedInput();
      const frame = scroll.current?.getNativeScrollRef()?.getBoundingClientRect();
      if (!field || !frame || !content.current.contains(field)) return;
      const covered = field.getBoundingClientRect().bottom + margin - frame.bottom;
      const scrolled = frame.top - content.current.getBoundingClientRect().top;
      if (covered > 0) scroll.current?.scrollTo({ y: scrolled + covered });
    });
    return () => subscription.remove();
  }, [content]);

  return <ScrollView ref={scroll} innerViewRef={content} keyboardShouldPersistTaps="handled" {...props} />;
}
