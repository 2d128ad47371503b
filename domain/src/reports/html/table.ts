import { type Block, createBlock, createElement, sumHeights } from './markup';
import { CELL_PADDING_PX, TEXT_STYLES, type TextStyle } from './stylesheet';
import { wrapText } from './wrap-text';

export interface Column {
  widthPx: number;
  title?: string;
  /** A numeric column is right-aligned and never wrapped. */
  isNumeric?: boolean;
}

/** A plain string has the `body` style. An empty text takes no space. */
type Paragraph = string | { text: string; style: TextStyle };
export type Cell = Paragraph[];

/** The space above and below the text of each kind of row. */
const ROW_PADDINGS_PX = {
  head: 3,
  line: 4,
  reversed: 4,
  total: 5,
  masthead: 4,
  parties: 12,
  figures: 10,
  signature: 4,
  plain: 4,
};
type RowKind = keyof typeof ROW_PADDINGS_PX;

/** A row of this height fits on an empty page under its table's head, with the total below it. */
const MAX_CELL_HEIGHT_PX = 560;
const BOLD_WIDTH_FACTOR = 1.1;

export function styleText(style: TextStyle, text: string): Paragraph {
  return { text, style };
}

export function sumWidths(columns: Column[]): number {
  return columns.reduce((totalPx, column) => totalPx + column.widthPx, 0);
}

export function typesetCell(cell: Cell, column: Column): Block[] {
  return cell.flatMap((paragraph) => {
    const { text, style } = typeof paragraph === 'string' ? ({ text: paragraph, style: 'body' } as const) : paragraph;
    const { fontSizePx, lineHeightPx, isBold } = TEXT_STYLES[style];
    const widthEm = (column.widthPx - 2 * CELL_PADDING_PX) / fontSizePx / (isBold ? BOLD_WIDTH_FACTOR : 1);
    const lines = wrapText(text, column.isNumeric ? Infinity : widthEm);
    return lines.map((line) => ({ ...createElement('p', { class: style }, [line]), heightPx: lineHeightPx }));
  });
}

/** Places one stack of blocks in each column. */
export function assembleRow(kind: RowKind, columns: Column[], stacks: Block[][]): Block {
  const paddingPx = ROW_PADDINGS_PX[kind];
  const cells = columns.map(({ widthPx, isNumeric }, index) => {
    const attributes = {
      class: isNumeric ? 'cell numeric' : 'cell',
      style: `width:${widthPx}px;margin-top:${paddingPx}px`,
    };
    return createElement('div', attributes, stacks[index] ?? []);
  });
  return createBlock(`row ${kind}`, Math.max(...stacks.map(sumHeights)) + 2 * paddingPx, cells);
}

/** Groups consecutive blocks, each group at most `maxHeightPx` high. */
function groupByHeight(blocks: Block[], maxHeightPx: number): Block[][] {
  const groups: Block[][] = [];
  for (const block of blocks) {
    const group = groups.at(-1);
    if (group && sumHeights(group) + block.heightPx <= maxHeightPx) group.push(block);
    else groups.push([block]);
  }
  return groups;
}

/** Returns one block, unless the row is higher than a page: then it continues in further blocks. */
export function typesetRow(kind: RowKind, columns: Column[], cells: Cell[]): Block[] {
  const cellParts = columns.map((column, index) =>
    groupByHeight(typesetCell(cells[index] ?? [], column), MAX_CELL_HEIGHT_PX),
  );
  const partCount = Math.max(...cellParts.map((parts) => parts.length));
  return Array.from({ length: partCount }, (_, partIndex) => {
    const stacks = cellParts.map((parts) => parts[partIndex] ?? []);
    return assembleRow(kind, columns, stacks);
  });
}

export function typesetHeadRow(columns: Column[]): Block[] {
  const cells = columns.map(({ title = '' }) => [styleText('label', title)]);
  return typesetRow('head', columns, cells);
}

/** `values` fill the last columns, and `label` spans the others. */
export function typesetTotalRow(columns: Column[], label: string, values: string[]): Block[] {
  const labelWidthPx = sumWidths(columns.slice(0, -values.length));
  const cells = [label, ...values].map((text) => [styleText('strong', text)]);
  return typesetRow('total', [{ widthPx: labelWidthPx }, ...columns.slice(-values.length)], cells);
}
