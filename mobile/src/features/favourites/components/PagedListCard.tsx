import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListCard } from '../../../components/ui';

interface PagedListCardProps<Item> {
  items: Item[];
  pageSize: number;
  renderRow: (item: Item) => ReactElement;
}

/** Renders a page of rows at a time, for a long list inside a scrolling form or sheet. */
export function PagedListCard<Item>({ items, pageSize, renderRow }: PagedListCardProps<Item>): ReactElement {
  const { t } = useTranslation('favourites');
  const [rowCount, setRowCount] = useState(pageSize);
  return (
    <ListCard>
      {items.slice(0, rowCount).map(renderRow)}
      {items.length > rowCount && (
        <Button variant="text" label={t('showMore')} onPress={() => setRowCount(rowCount + pageSize)} />
      )}
    </ListCard>
  );
}
