import { createContext, type ReactElement, type ReactNode, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Dialog } from 'react-native-paper';
import { useRequiredContext } from '../../providers/use-required-context';
import { RADIUS, SPACING } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Column } from './Layout';
import { Overlay, useOverlayMaxHeight } from './Overlay';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends Confirmation {
  onAnswer: (isConfirmed: boolean) => void;
}

function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { title, message, confirmLabel, cancelLabel, isDestructive, onAnswer } = props;
  const { t } = useTranslation();
  const maxHeight = useOverlayMaxHeight();
  return (
    <Overlay>
      <Dialog visible testID="confirm-dialog" onDismiss={() => onAnswer(false)} style={[styles.dialog, { maxHeight }]}>
        <ScrollView contentContainerStyle={styles.content}>
          <AppText role="heading" variant="figure">
            {title}
          </AppText>
          <AppText color="secondary">{message}</AppText>
          <Column gap="xs" style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              onPress={() => onAnswer(true)}
            />
            <Button label={cancelLabel ?? t('cancel')} variant="text" onPress={() => onAnswer(false)} />
          </Column>
        </ScrollView>
      </Dialog>
    </Overlay>
  );
}

type Confirm = (confirmation: Confirmation) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [dialog, setDialog] = useState<ConfirmDialogProps | null>(null);

  const confirm = useCallback<Confirm>(
    (confirmation) => new Promise((onAnswer) => setDialog({ ...confirmation, onAnswer })),
    [],
  );

  // A dialog that is replaced or unmounted counts as cancelled. This has no effect on a promise that is resolved.
  useEffect(() => () => dialog?.onAnswer(false), [dialog]);

  function handleAnswer(isConfirmed: boolean): void {
    dialog?.onAnswer(isConfirmed);
    setDialog(null);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {dialog && <ConfirmDialog {...dialog} onAnswer={handleAnswer} />}
    </ConfirmContext>
  );
}

/** Returns a function that opens a dialog and resolves to true if the user confirms. */
export function useConfirm(): Confirm {
  return useRequiredContext(ConfirmContext, 'ConfirmContext');
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', width: '88%', maxWidth: 400, borderRadius: RADIUS.card },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.md },
  actions: { marginTop: SPACING.md },
});
