import { useNavigation } from '@react-navigation/native';
import type { Recipient } from '@veilogg/domain/records';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ListCard, ListRow, Sheet, ToggleRow } from '../../../components/ui';

interface RecipientChoiceProps {
  recipients: Recipient[];
  selectedId: string | null;
  onPick: (recipient: Recipient) => void;
}

interface RecipientSheetProps extends RecipientChoiceProps {
  title: string;
  onDismiss: () => void;
}

export function RecipientSheet({
  title,
  recipients,
  selectedId,
  onPick,
  onDismiss,
}: RecipientSheetProps): ReactElement {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();

  function pickRecipient(recipient: Recipient): void {
    onDismiss();
    onPick(recipient);
  }
  function addRecipient(): void {
    onDismiss();
    navigation.navigate('RecipientEditor', {});
  }

  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <ListCard>
        {recipients.map((recipient) => (
          <ToggleRow
            key={recipient.id}
            kind="radio"
            title={recipient.name}
            subtitle={recipient.email}
            isChecked={recipient.id === selectedId}
            onChange={() => pickRecipient(recipient)}
          />
        ))}
        <ListRow icon="add" title={t('recipient.add')} onPress={addRecipient} />
      </ListCard>
    </Sheet>
  );
}

export function RecipientChip(props: RecipientChoiceProps): ReactElement {
  const { t } = useTranslation('reports');
  const [isOpen, setIsOpen] = useState(false);
  const name = props.recipients.find(({ id }) => id === props.selectedId)?.name;
  return (
    <>
      <Chip
        icon="business-outline"
        label={name ? t('recipient.selected', { name }) : t('recipient.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <RecipientSheet {...props} title={t('recipient.title')} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
