import {
  COMPARISON_GROUPS,
  type ComparisonRowDefinition,
} from '../constants/comparisonRows';
import type {DealContent} from '../domain/deal';
import {flagBestValues} from '../domain/underwriting/comparison';
import {
  calculateDealFigures,
  type DealFigures,
} from '../domain/underwriting/dealAnalysis';

export type ComparisonCell = {
  text: string;
  /** The cause of an "n/a", or the net equity multiple. Show it with `text`. */
  note: string | null;
  isBest: boolean;
};

/** `cells` has one entry for each deal. Labels are unique in the table. */
export type ComparisonRow = {label: string; cells: ComparisonCell[]};

export type ComparisonGroup = {title: string; rows: ComparisonRow[]};

type ComparedDeal = DealFigures & Pick<DealContent, 'estimatedInputs'>;

/** Many deals share a value, and ranking a row formats its values again. */
function createCachedFormatter(
  row: ComparisonRowDefinition,
  currencySymbol: string,
) {
  const textsByValue = new Map<number | null, string>();
  return (value: number | null): string => {
    let text = textsByValue.get(value);
    if (text === undefined) {
      text = row.formatValue(value, currencySymbol);
      textsByValue.set(value, text);
    }
    return text;
  };
}

function buildRow(
  row: ComparisonRowDefinition,
  deals: readonly ComparedDeal[],
  currencySymbol: string,
): ComparisonRow {
  const formatValue = createCachedFormatter(row, currencySymbol);
  const bestFlags =
    row.bestDirection &&
    flagBestValues(
      deals.map(row.getRankedValue ?? row.getValue),
      row.bestDirection,
      formatValue,
    );
  return {
    label: row.label,
    cells: deals.map((figures, index) => ({
      text:
        formatValue(row.getValue(figures)) +
        (figures.estimatedInputs?.some(key => key === row.inputKey)
          ? ' est.'
          : ''),
      note: row.getNote?.(figures, currencySymbol) ?? null,
      isBest: bestFlags?.[index] ?? false,
    })),
  };
}

/** Omits an optional row that no deal has a value for. */
export function buildComparisonTable(
  contents: readonly Pick<DealContent, 'inputs' | 'estimatedInputs'>[],
  currencySymbol: string,
): ComparisonGroup[] {
  const deals = contents.map(({inputs, estimatedInputs}) => ({
    ...calculateDealFigures(inputs),
    estimatedInputs,
  }));
  return COMPARISON_GROUPS.map(({title, rows}) => ({
    title,
    rows: rows
      .filter(
        row =>
          !row.isOptional ||
          deals.some(figures => row.getValue(figures) !== null),
      )
      .map(row => buildRow(row, deals, currencySymbol)),
  }));
}
