import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import type { ReactNode } from 'react';
import { Keyboard, TextInput, View } from 'react-native';
import type { ViewProps } from 'react-native';

/** The space kept above the focused input, which includes its label. */
const INPUT_TOP_MARGIN = 96;

/** A tall sheet shrinks for the keyboard, so this scrolls the focused input back into view. */
export function SheetScrollView(contentProps: ViewProps): ReactNode {
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (contentRef.current) {
        TextInput.State.currentlyFocusedInput()?.measureLayout(
          contentRef.current,
          (_x, y) =>
            scrollRef.current?.scrollTo({
              y: Math.max(0, y - INPUT_TOP_MARGIN),
            }),
        );
      }
    });
    return () => subscription.remove();
  }, []);

  return (
    <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} {...contentProps} />
    </BottomSheetScrollView>
  );
}
