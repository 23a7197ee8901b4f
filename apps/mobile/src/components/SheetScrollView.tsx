import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewInstance, type ScrollViewProps } from 'react-native';

import { spacing } from '../theme';

type SheetScrollViewProps = Pick<
  ScrollViewProps,
  'children' | 'contentContainerStyle' | 'onLayout' | 'onContentSizeChange'
>;

/** The keyboard makes a sheet shorter, and iOS does not scroll the focused field back into view by itself. */
export function SheetScrollView({ onLayout, ...props }: SheetScrollViewProps) {
  const scrollRef = useRef<ScrollViewInstance>(null);
  const viewportHeight = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const content = scrollRef.current?.getInnerViewRef();
      if (!content) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(content, (_left, top, _width, height) => {
        const targetY = top + height + spacing.lg - viewportHeight.current;
        // The caret of a field that is taller than the viewport can be anywhere in it.
        if (targetY > 0 && height < viewportHeight.current) scrollRef.current?.scrollTo({ y: targetY });
      });
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      {...props}
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => {
        viewportHeight.current = event.nativeEvent.layout.height;
        onLayout?.(event);
      }}
    />
  );
}
