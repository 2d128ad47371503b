import { Select } from '@mantine/core';
import type { Recipient } from '@veilogg/domain/records';
import { createRecipient } from '@veilogg/domain/settings';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '../../../components/ui/AddButton';
import { createId } from '../../../platform/create-id';
import { useAccount } from '../../account/hooks/use-account';
import { RecipientDialog } from '../../settings/components/RecipientDialog';

interface RecipientSelectProps {
  recipientId: string | null;
  onChange: (recipientId: string | null) => void;
}

export function RecipientSelect({ recipientId, onChange }: RecipientSelectProps): ReactElement {
  const { t } = useTranslation(['reports', 'settings']);
  const { recipients } = useAccount();
  const [newRecipient, setNewRecipient] = useState<Recipient | null>(null);

  if (recipients.length === 0) {
    return (
      <>
        <AddButton size="sm" onClick={() => setNewRecipient(createRecipient(createId()))}>
          {t('settings:recipients.add')}
        </AddButton>
        {newRecipient && <RecipientDialog recipient={newRecipient} onClose={() => setNewRecipient(null)} />}
      </>
    );
  }
  return (
    <Select
      label={t('recipient')}
      description={recipients.find(({ id }) => id === recipientId)?.email}
      data={recipients.map(({ id, name }) => ({ value: id, label: name }))}
      allowDeselect={false}
      value={recipientId}
      onChange={onChange}
    />
  );
}
