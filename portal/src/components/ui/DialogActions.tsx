import { Button, Group } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

interface DialogActionsProps {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** Without it, the button submits its form. */
  onConfirm?: () => void;
  onCancel: () => void;
}

export function DialogActions({
  confirmLabel,
  cancelLabel,
  isDestructive,
  isBusy,
  onConfirm,
  onCancel,
}: DialogActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Group justify="flex-end" gap="sm" mt={4}>
      {/* A field with `data-autofocus` comes earlier in the dialog, and takes precedence. */}
      <Button variant="default" data-autofocus onClick={onCancel}>
        {cancelLabel ?? t('cancel')}
      </Button>
      <Button
        type={onConfirm ? 'button' : 'submit'}
        color={isDestructive ? 'red' : undefined}
        loading={isBusy}
        onClick={onConfirm}
      >
        {confirmLabel}
      </Button>
    </Group>
  );
}
