import type { Recipient } from '@veilogg/domain/records';
import { createRecipient } from '@veilogg/domain/settings';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoMailOutline } from 'react-icons/io5';
import { AddButton } from '../../../components/ui/AddButton';
import { Badge } from '../../../components/ui/Badge';
import { EmptyState } from '../../../components/ui/EmptyState';
import { List, ListRow } from '../../../components/ui/List';
import { SectionCard } from '../../../components/ui/Section';
import { createId } from '../../../platform/create-id';
import { useAccount } from '../../account/hooks/use-account';
import { RecordActions } from '../../sync/components/RecordActions';
import { RecipientDialog } from './RecipientDialog';

export function RecipientsSection(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'recipients' });
  const { recipients } = useAccount();
  const [openRecipient, setOpenRecipient] = useState<Recipient | null>(null);
  const addButton = <AddButton onClick={() => setOpenRecipient(createRecipient(createId()))}>{t('add')}</AddButton>;
  return (
    <SectionCard title={t('title')} description={t('description')} action={addButton}>
      {recipients.length === 0 && (
        <EmptyState icon={IoMailOutline} title={t('emptyTitle')} description={t('emptyMessage')} />
      )}
      <List>
        {recipients.map((recipient) => (
          <ListRow key={recipient.id} icon={IoMailOutline} title={recipient.name} description={recipient.email}>
            <Badge tone="neutral">{t(`kinds.${recipient.kind}`)}</Badge>
            <RecordActions
              name={recipient.name}
              deletion={{ deletions: [{ kind: 'recipient', id: recipient.id }] }}
              deletionMessage={t('deletionMessage')}
              onEdit={() => setOpenRecipient(recipient)}
            />
          </ListRow>
        ))}
      </List>
      {openRecipient && <RecipientDialog recipient={openRecipient} onClose={() => setOpenRecipient(null)} />}
    </SectionCard>
  );
}
