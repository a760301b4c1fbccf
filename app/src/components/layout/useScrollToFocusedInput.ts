import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, type RefObject } from 'react';
import { TextInput, type LayoutChangeEvent, type View } from 'react-native';

/** The space kept visible below the focused input. */
const INPUT_MARGIN = 16;

interface FocusedInputScroller {
  scrollViewRef: RefObject<BottomSheetScrollViewMethods | null>;
  /** For the scroll view's only child. */
  contentRef: RefObject<View | null>;
  /** For the scroll view's `onLayout`. */
  handleLayout(event: LayoutChangeEvent): void;
}

/** The library shortens a sheet that does not fit above the keyboard, but does not scroll it. */
export function useScrollToFocusedInput(): FocusedInputScroller {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const viewportHeight = nativeEvent.layout.height;
    const input = TextInput.State.currentlyFocusedInput();
    if (!input || !contentRef.current) return;
    input.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = top + height + INPUT_MARGIN - viewportHeight;
      if (offset > 0) scrollViewRef.current?.scrollTo({ y: offset, animated: false });
    });
  }

  return { scrollViewRef, contentRef, handleLayout };
}
