import type { ChangeSet } from '@veilogg/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCreateOutline, IoTrashOutline } from 'react-icons/io5';
import { useConfirm } from '../../../components/ui/ConfirmProvider';
import { IconButton } from '../../../components/ui/IconButton';
import { showSuccessToast } from '../../../components/ui/toast';
import { useCommit } from '../hooks/use-commit';

interface RecordActionsProps {
  name: string;
  deletion: ChangeSet;
  /** Tells what the deletion affects. */
  deletionMessage: string;
  onEdit: () => void;
}

/** The Edit and Delete buttons of a row. */
export function RecordActions({ name, deletion, deletionMessage, onEdit }: RecordActionsProps): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useConfirm();
  const { commitChangeSet } = useCommit();

  async function deleteRecord(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deleteQuestion', { name }),
      message: deletionMessage,
      confirmLabel: t('delete'),
      isDestructive: true,
    });
    if (isConfirmed) commitChangeSet(deletion, () => showSuccessToast(t('itemDeleted', { name })));
  }

  return (
    <>
      <IconButton icon={IoCreateOutline} label={t('editItem', { name })} onClick={onEdit} />
      <IconButton icon={IoTrashOutline} label={t('deleteItem', { name })} onClick={deleteRecord} />
    </>
  );
}
