import type { SearchResult } from '@mesura/core/diary/searchResult';
import type { ScaledSize } from 'react-native';
import { MAX_FONT_SCALE } from '@/components/Text';
import { size, space, typography } from '@/styles/tokens';

/** The page title, the field, the scope chips and the gaps between them. */
const MIN_HEIGHT_ABOVE_ROWS = 4 * size.touch;
const ROW_PADDING = 2 * space.sm;

export interface ResultRowData {
  result: SearchResult;
  /** Set on the first row of a group that has a title. */
  title?: string;
  isFirst: boolean;
  isLast: boolean;
}

type WindowSize = Pick<ScaledSize, 'height' | 'fontScale'>;

/** The row's height if none of its texts wraps. */
function getMinRowHeight({ result, title }: ResultRowData, fontScale: number) {
  const { body, caption, secondary } = typography;
  const textScale = Math.min(fontScale, MAX_FONT_SCALE);
  const captionCount = result.matchedName ? 2 : 1;
  const textHeight = textScale * (body.lineHeight + captionCount * caption.lineHeight);
  const titleHeight = title ? textScale * secondary.lineHeight + space.md : 0;
  return titleHeight + Math.max(size.tile, textHeight) + ROW_PADDING;
}

export const getMaxPageSize = ({ height }: WindowSize) =>
  Math.ceil((height - MIN_HEIGHT_ABOVE_ROWS) / (size.tile + ROW_PADDING));

/** Splits `rows` into pages of the fewest rows that fill the window. Returns at least one page. */
export function splitIntoPages(rows: ResultRowData[], { height, fontScale }: WindowSize) {
  let page: ResultRowData[] = [];
  let pageHeight = 0;
  const pages = [page];
  for (const row of rows) {
    if (pageHeight >= height - MIN_HEIGHT_ABOVE_ROWS) {
      page = [];
      pageHeight = 0;
      pages.push(page);
    }
    page.push(row);
    pageHeight += getMinRowHeight(row, fontScale);
  }
  return pages;
}
