import { useEffect } from 'react';
import { Keyboard, ScrollView, type ScrollViewProps, TextInput } from 'react-native';

import { useReveal } from './useReveal';

/** Room for the field's error below it. */
const margin = 40;

/** The on-screen keyboard shrinks the page. This then scrolls the focused field back into what is left. */
export function FormScroll(props: ScrollViewProps) {
  const { scroll, content, reveal } = useReveal();

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      reveal(TextInput.State.currentlyFocusedInput(), margin),
    );
    return () => subscription.remove();
  }, [reveal]);

  return <ScrollView ref={scroll} innerViewRef={content} keyboardShouldPersistTaps="handled" {...props} />;
}
