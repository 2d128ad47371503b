import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ListCard, ListRow, QueryView, Screen } from '../../../components/ui';
import { useRecords } from '../../../database/hooks/use-records';
import type { ScreenProps } from '../../../navigation/navigation.types';

const KIND_ICONS = { employer: 'business-outline', accountant: 'calculator-outline' } as const;

export function RecipientsScreen({ navigation }: ScreenProps<'Recipients'>): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'recipients' });
  const addButton = <Button label={t('add')} icon="add" onPress={() => navigation.navigate('RecipientEditor')} />;
  return (
    <Screen title={t('title')} footer={addButton}>
      <QueryView query={useRecords('recipient')}>
        {(recipients) =>
          recipients.length === 0 ? (
            <EmptyState icon="mail-outline" title={t('emptyTitle')} message={t('emptyMessage')} />
          ) : (
            <ListCard>
              {recipients.map(({ id, name, email, kind }) => (
                <ListRow
                  key={id}
                  icon={KIND_ICONS[kind]}
                  title={name}
                  subtitle={`${t(kind)} · ${email}`}
                  onPress={() => navigation.navigate('RecipientEditor', { recipientId: id })}
                />
              ))}
            </ListCard>
          )
        }
      </QueryView>
    </Screen>
  );
}
