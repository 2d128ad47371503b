import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../../../components/ui';

const CATEGORIES = [
  { key: 'records', icon: 'list-outline' },
  { key: 'tracks', icon: 'map-outline' },
  { key: 'receipts', icon: 'receipt-outline' },
  { key: 'reports', icon: 'document-text-outline' },
] as const;

export function DataInventory(): ReactElement {
  const { t } = useTranslation('account');
  return (
    <ListCard>
      {CATEGORIES.map(({ key, icon }) => (
        <ListRow key={key} icon={icon} title={t(`inventory.${key}.title`)} subtitle={t(`inventory.${key}.format`)} />
      ))}
    </ListCard>
  );
}
