import {formatMoney} from '../utils/formatters';
import type {StatementRow} from '../utils/statements';
import {renderCell, renderRow, renderTable, type Markup} from './markup';

export function renderStatement(
  rows: readonly StatementRow[],
  currencySymbol: string,
): Markup {
  return renderTable(
    'statement',
    ...rows.map(({label, amount, isTotal}) =>
      renderRow(
        isTotal ? 'total' : '',
        renderCell('label', label),
        renderCell('', formatMoney(amount, currencySymbol)),
      ),
    ),
  );
}
