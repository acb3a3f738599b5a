import { markup } from '../markup';
import { type Block, createStack, type Layout } from './layout';
import { CONTENT_WIDTH } from './styles';

const SECTION_GAP = 20;
const HEADING_GAP = 8;

export interface Section {
  /** Stays with the first row, and is repeated where the section continues on another page. */
  heading?: Layout;
  /** Replaces `heading` where the section continues. */
  continuationHeading?: Layout;
  headingGap?: number;
  /** A page may break between rows. */
  rows: Layout[];
  rowGap?: number;
}

function addTopMargin({ html, height }: Block, margin: number): Block {
  return {
    html: markup`<div style="margin-top:${margin}px">${html}</div>`,
    height: height + margin,
  };
}

/** Distributes `sections` over pages, and returns each page's blocks. */
export function paginateSections(
  sections: Section[],
  getAvailableHeight: (pageIndex: number) => number,
): Block[][] {
  const pages: Block[][] = [];
  let freeHeight = 0;
  for (const section of sections) {
    const {
      heading,
      continuationHeading = heading,
      headingGap = HEADING_GAP,
      rows,
      rowGap = 0,
    } = section;
    rows.forEach((row, rowIndex) => {
      const headedRow = createStack(headingGap, [
        rowIndex === 0 ? heading : continuationHeading,
        row,
      ]);
      let block =
        rowIndex === 0
          ? addTopMargin(headedRow(CONTENT_WIDTH), SECTION_GAP)
          : addTopMargin(row(CONTENT_WIDTH), rowGap);
      if (block.height > freeHeight) {
        freeHeight = getAvailableHeight(pages.length);
        pages.push([]);
        block = headedRow(CONTENT_WIDTH);
      }
      pages.at(-1)?.push(block);
      freeHeight -= block.height;
    });
  }
  return pages;
}
