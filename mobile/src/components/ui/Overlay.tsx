import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useState,
} from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme';

const FADE_IN = FadeIn.duration(150);

const OverlayCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Draws the overlays of its descendants above them, and hides what they cover from screen readers. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayCountContext value={setOverlayCount}>
      <Portal.Host>
        <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </OverlayCountContext>
  );
}

/** The base of sheets and dialogs. It closes the keyboard, which would cover them. */
export function Overlay({ children }: { children: ReactNode }): ReactElement {
  const setOverlayCount = use(OverlayCountContext);
  useEffect(() => {
    Keyboard.dismiss();
    setOverlayCount?.((count) => count + 1);
    return () => setOverlayCount?.((count) => count - 1);
  }, [setOverlayCount]);

  return (
    <Portal>
      <Animated.View entering={FADE_IN} style={StyleSheet.absoluteFill}>
        {children}
      </Animated.View>
    </Portal>
  );
}

/** In points, because on iOS Paper puts `maxHeight` on an inner view, where a percentage has no height to refer to. */
export function useOverlayMaxHeight(): number {
  return useWindowDimensions().height - useSafeAreaInsets().top - SPACING.xl;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
