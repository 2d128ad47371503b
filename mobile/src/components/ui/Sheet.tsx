import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING, useTheme } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { Overlay, useOverlayMaxHeight } from './Overlay';

interface SheetProps {
  title: string;
  onDismiss: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** A modal panel at the bottom of the screen, open while it is rendered. Its content scrolls. */
export function Sheet({ title, onDismiss, footer, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const surface = {
    maxHeight: useOverlayMaxHeight(),
    backgroundColor: colors.background,
    borderColor: colors.border,
    paddingBottom: Math.max(insets.bottom, keyboardHeight),
  };

  return (
    <Overlay>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('closeOverlay')}
        style={styles.overlay}
        contentContainerStyle={[styles.sheet, surface]}
      >
        <Row justify="space-between" style={styles.header}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <IconButton icon="close" label={t('close')} color="secondary" onPress={onDismiss} />
        </Row>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer ? <Column style={styles.content}>{footer}</Column> : null}
      </Modal>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderWidth: StyleSheet.hairlineWidth,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  header: { padding: SPACING.sm, paddingLeft: SPACING.lg },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
