import {useLayoutMetrics} from '../../components/useLayoutMetrics';
import {spacingScale} from '../../constants/tokens';
import type {ComparisonGroup, ComparisonRow} from '../../utils/comparisonTable';

const LABEL_WIDTH = 110;
/** The padding on each side of a cell's text. */
export const CELL_PADDING = 7;
const MIN_COLUMN_WIDTH = 70;
/** A note needs a wider column, in which it takes up to three more lines. */
const MIN_COLUMN_WIDTH_WITH_NOTE = 104;
const NOTE_HEIGHT = 48;
const ROW_HEIGHT = 40;

function hasNote(row: ComparisonRow): boolean {
  return row.cells.some(cell => cell.note !== null);
}

function findLongestText(row: ComparisonRow): string {
  return row.cells.reduce(
    (longest, {text}) => (text.length > longest.length ? text : longest),
    '',
  );
}

/** Fixed sizes, which keep the label column and the deal columns aligned. */
export function useComparisonLayout(
  groups: readonly ComparisonGroup[],
  dealCount: number,
) {
  const {cardWidth, tableScale, estimateTextWidth} = useLayoutMetrics();
  const rows = groups.flatMap(group => group.rows);
  const labelWidth = Math.min(LABEL_WIDTH * tableScale, cardWidth * 0.45);
  const visibleWidth = cardWidth + spacingScale.sm - labelWidth;
  // "Interest-only" and "6.15% est." may wrap.
  const words = rows.flatMap(row => findLongestText(row).split(/[ -]/));
  const noteRowLabels = rows.filter(hasNote).map(row => row.label);
  const minWidth =
    noteRowLabels.length > 0 ? MIN_COLUMN_WIDTH_WITH_NOTE : MIN_COLUMN_WIDTH;
  const minColumnWidth = Math.max(
    minWidth * tableScale,
    estimateTextWidth(words, 'table') + 2 * CELL_PADDING,
  );

  return {
    labelWidth,
    columnWidth: Math.max(minColumnWidth, Math.floor(visibleWidth / dealCount)),
    isScrollable: minColumnWidth * dealCount > visibleWidth,
    groupTitleHeight: ROW_HEIGHT * tableScale,
    getRowHeight: (row: ComparisonRow) =>
      (ROW_HEIGHT + (noteRowLabels.includes(row.label) ? NOTE_HEIGHT : 0)) *
      tableScale,
  };
}

export type ComparisonLayout = ReturnType<typeof useComparisonLayout>;
