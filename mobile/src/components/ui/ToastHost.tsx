import type { ReactElement } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { MAX_CONTENT_WIDTH, RADIUS, type Tone, TONE_COLORS, useTheme } from '../../theme';
import { type Action, Banner } from './Banner';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;
/** Keeps the back button and the header's actions uncovered. */
const HEADER_CLEARANCE = 58;

interface ToastProps {
  message: string;
  tone?: Tone;
  action?: Action;
}

export function showToast({ message, tone = 'success', action }: ToastProps): void {
  const visibilityTime = action || tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
  Toast.show({ type: 'banner', visibilityTime, props: { message, tone, action } });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastBanner({ message, tone = 'success', action }: ToastProps): ReactElement {
  const { colors } = useTheme();
  function handleAction(): void {
    Toast.hide();
    action?.onPress();
  }
  const outline = { borderColor: colors[TONE_COLORS[tone].foreground], boxShadow: `0 4px 16px ${colors.pressed}` };
  return (
    <Pressable accessible={false} onPress={() => Toast.hide()} style={[styles.toast, outline]}>
      <Banner message={message} tone={tone} action={action && { label: action.label, onPress: handleAction }} />
    </Pressable>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // A hidden toast stays mounted off screen, where screen readers would still find it.
  banner: ({ props, isVisible }: ToastConfigParams<ToastProps>) => isVisible && <ToastBanner {...props} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + HEADER_CLEARANCE} />;
}

const styles = StyleSheet.create({
  toast: { width: '92%', maxWidth: MAX_CONTENT_WIDTH, borderWidth: 1, borderRadius: RADIUS.control + 1 },
});
