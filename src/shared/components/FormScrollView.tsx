import { useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps } from 'react-native';

/** Leaves room for the field's error message. */
const FIELD_CLEARANCE = 36;

/** Scrolls the focused field into view once the keyboard has shortened the scroll view. */
export function FormScrollView(props: ScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const viewport = scrollViewRef.current?.getNativeScrollRef();
      const input = TextInput.State.currentlyFocusedInput();
      if (!viewport || !input || !viewport.contains(input)) return;

      const hiddenHeight =
        input.getBoundingClientRect().bottom +
        FIELD_CLEARANCE -
        viewport.getBoundingClientRect().bottom;
      if (hiddenHeight > 0)
        scrollViewRef.current?.scrollTo({
          y: scrollOffsetRef.current + hiddenHeight,
          animated: false,
        });
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      }}
      {...props}
    />
  );
}
