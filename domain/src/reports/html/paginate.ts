import { type Block, createBlock, sumHeights } from './markup';
import { CONTENT_HEIGHT_PX } from './stylesheet';

export interface Section {
  title?: string;
  /** Repeated under the title on each page of the section. */
  head?: Block[];
  /** A section without rows is left out. */
  rows: Block[];
  /** Kept on the same page as the last row. */
  total?: Block[];
}

const TITLE_HEIGHT_PX = 40;

/** A section starts on a new page unless this many of its rows fit on the current one. */
const MIN_OPENING_ROW_COUNT = 3;

function createHeading({ title, head = [] }: Section, suffix: string): Block[] {
  return title === undefined ? head : [createBlock('heading', TITLE_HEIGHT_PX, [title + suffix]), ...head];
}

function fitsOnPage(blocks: Block[]): boolean {
  return sumHeights(blocks) <= CONTENT_HEIGHT_PX;
}

/** Distributes the sections over pages. WebKit neither repeats a table's head nor counts pages, so it is done here. */
export function paginateSections(sections: Section[], continuedLabel: string): Block[][] {
  let page: Block[] = [];
  const pages = [page];
  for (const section of sections) {
    const { rows, total = [] } = section;
    const rowGroups = rows.map((row, index) => (index === rows.length - 1 ? [row, ...total] : [row]));
    const opening = [...createHeading(section, ''), ...rowGroups.slice(0, MIN_OPENING_ROW_COUNT).flat()];

    for (const [index, rowGroup] of rowGroups.entries()) {
      const blocks = index === 0 ? [...createHeading(section, ''), ...rowGroup] : rowGroup;
      const requiredBlocks = index === 0 && fitsOnPage(opening) ? opening : blocks;
      if (!fitsOnPage([...page, ...requiredBlocks])) {
        page = index === 0 ? [] : [...createHeading(section, ` (${continuedLabel})`)];
        pages.push(page);
      }
      page.push(...blocks);
    }
  }
  return pages;
}
