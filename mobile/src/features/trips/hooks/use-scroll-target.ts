import { type RefObject, useRef } from 'react';
import { Keyboard, type LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

interface ScrollTarget {
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** The `onLayout` handler of the target, which must be a direct child of the scroll view. */
  handleTargetLayout: (event: LayoutChangeEvent) => void;
  scrollToTarget: () => void;
}

export function useScrollTarget(): ScrollTarget {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const targetOffsetRef = useRef(0);
  return {
    scrollViewRef,
    handleTargetLayout(event) {
      targetOffsetRef.current = event.nativeEvent.layout.y;
    },
    scrollToTarget() {
      Keyboard.dismiss();
      scrollViewRef.current?.scrollTo({ y: targetOffsetRef.current });
    },
  };
}
