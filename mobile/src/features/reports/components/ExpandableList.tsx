import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListCard } from '../../../components/ui';

const INITIAL_ROW_COUNT = 4;
const ROW_COUNT_STEP = 60;

interface ExpandableListProps<Item> {
  items: Item[];
  /** Returns a row with a `key`. */
  renderRow: (item: Item, index: number) => ReactElement;
}

/** Shows the first rows and adds more on request, so that the sections below stay within reach. */
export function ExpandableList<Item>({ items, renderRow }: ExpandableListProps<Item>): ReactElement {
  const { t } = useTranslation('reports');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const nextRowCount = Math.min(items.length - rowCount, ROW_COUNT_STEP);
  // A single remaining row takes no more space than the button.
  if (nextRowCount <= 1) return <ListCard>{items.map(renderRow)}</ListCard>;
  return (
    <ListCard>
      {items.slice(0, rowCount).map(renderRow)}
      <Button
        variant="text"
        label={t('showMore', { rowCount: nextRowCount })}
        onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
      />
    </ListCard>
  );
}
