import { Stack } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Editor } from '../../hooks/use-editor';
import { useConfirmDiscard } from '../../hooks/use-unsaved-changes';
import { useConfirm } from './ConfirmProvider';
import { Dialog } from './Dialog';
import { DialogActions } from './DialogActions';
import { ErrorBanner } from './ErrorBanner';

interface FormDialogProps<Values> {
  title: string;
  editor: Editor<Values>;
  onClose: () => void;
  children: ReactNode;
}

export function FormDialog<Values>({ title, editor, onClose, children }: FormDialogProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { isConfirming } = useConfirm();
  const confirmDiscard = useConfirmDiscard();

  async function requestClose(): Promise<void> {
    if (!editor.isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Dialog title={title} isActive={!isConfirming} onClose={requestClose}>
      <form noValidate onSubmit={editor.submitForm}>
        <Stack>
          {children}
          <ErrorBanner error={editor.saveError} onRetry={editor.submitForm} />
          <DialogActions confirmLabel={t('save')} isBusy={editor.isSaving} onCancel={requestClose} />
        </Stack>
      </form>
    </Dialog>
  );
}
