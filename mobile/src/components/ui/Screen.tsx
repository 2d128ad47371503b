import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, type Ref, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SPACING, useTheme } from '../../theme';
import { DEFAULT_KEYBOARD_CLEARANCE, KeyboardClearanceContext } from './keyboard-clearance';
import { PushedHeader, TabHeader } from './ScreenHeader';

interface ScreenProps {
  /** Large in a tab; centred beside a back button in a pushed screen. Without it there is no header. */
  title?: string;
  /** One line below the title of a pushed screen. */
  subtitle?: string;
  headerRight?: ReactNode;
  /** Pinned below the content, and above the keyboard while that is open. */
  footer?: ReactNode;
  /** Pass false when `children` hold their own list, and give that list `SCREEN_CONTENT_STYLE`. */
  isScrollable?: boolean;
  scrollViewRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

export function Screen(props: ScreenProps): ReactElement {
  const { title, subtitle, headerRight, footer, isScrollable = true, scrollViewRef, children } = props;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const [keyboardClearance, setKeyboardClearance] = useState(DEFAULT_KEYBOARD_CLEARANCE);
  const [isScrolled, setIsScrolled] = useState(false);
  const isInTab = tabBarHeight !== undefined;
  const Header = isInTab ? TabHeader : PushedHeader;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isInTab ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.fill, safeArea, { backgroundColor: colors.background }]}>
      <View style={styles.column}>
        {title !== undefined && <Header title={title} subtitle={subtitle} trailing={headerRight} />}
        {isScrollable ? (
          <KeyboardAwareScrollView
            ref={scrollViewRef}
            bottomOffset={keyboardClearance + (footer ? footerHeight : 0)}
            keyboardShouldPersistTaps="handled"
            onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
            style={[styles.scrollView, { borderColor: isScrolled ? colors.border : colors.background }]}
            contentContainerStyle={SCREEN_CONTENT_STYLE}
          >
            <KeyboardClearanceContext value={setKeyboardClearance}>{children}</KeyboardClearanceContext>
          </KeyboardAwareScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? (
          // The keyboard's height includes the tab bar or the home indicator, which the footer is already above.
          <KeyboardStickyView offset={{ opened: tabBarHeight ?? insets.bottom }}>
            <View
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
              style={[styles.footer, { backgroundColor: colors.background, borderColor: colors.border }]}
            >
              {footer}
            </View>
          </KeyboardStickyView>
        ) : null}
      </View>
    </View>
  );
}

export const SCREEN_CONTENT_STYLE = {
  flexGrow: 1,
  gap: SPACING.md,
  paddingTop: SPACING.xs,
  paddingHorizontal: SPACING.lg,
  paddingBottom: SPACING.xl,
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollView: { flex: 1, borderTopWidth: StyleSheet.hairlineWidth },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
