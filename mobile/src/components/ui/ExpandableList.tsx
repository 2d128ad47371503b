import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ListCard } from './Card';

const ROW_COUNT_STEP = 60;

interface ExpandableListProps<Item> {
  items: Item[];
  initialRowCount?: number;
  /** Returns a row with a `key`. */
  renderRow: (item: Item, index: number) => ReactElement;
}

/** Shows the first rows and adds more on request, so that the sections below stay within reach. */
export function ExpandableList<Item>({
  items,
  initialRowCount = 4,
  renderRow,
}: ExpandableListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(initialRowCount);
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
