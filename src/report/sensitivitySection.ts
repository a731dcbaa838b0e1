import type {DealInputs} from '../domain/deal';
import {
  calculateSensitivity,
  SENSITIVITY_BASE_INDEX,
} from '../domain/underwriting/sensitivity';
import {formatInputPercent} from '../utils/formatters';
import {formatSensitivityCell, listNullIrrCauses} from '../utils/irrMessages';
import {
  renderBlock,
  renderCell,
  renderRow,
  renderSection,
  renderTable,
  type Markup,
} from './markup';

/** The grid has no target colours: the report's reader must not learn the target. */
export function renderSensitivity(inputs: DealInputs): Markup {
  const {exitCapPcts, rentGrowthPcts, cells} = calculateSensitivity(inputs);
  const nullCauses = listNullIrrCauses(cells);
  const renderExitCapRow = (exitCapPct: number, rowIndex: number) =>
    renderRow(
      '',
      renderCell('label', formatInputPercent(exitCapPct, 2)),
      ...cells[rowIndex].map((cell, columnIndex) =>
        renderCell(
          rowIndex === SENSITIVITY_BASE_INDEX &&
            columnIndex === SENSITIVITY_BASE_INDEX
            ? 'scenario base'
            : 'scenario',
          formatSensitivityCell(cell),
        ),
      ),
    );
  return renderSection(
    'IRR sensitivity',
    null,
    renderBlock('axis-title', 'Rent growth'),
    renderTable(
      'sensitivity',
      renderRow(
        'secondary',
        renderCell('label', 'Exit cap'),
        ...rentGrowthPcts.map(rentGrowthPct =>
          renderCell('', formatInputPercent(rentGrowthPct, 1)),
        ),
      ),
      ...exitCapPcts.map(renderExitCapRow),
    ),
    renderBlock(
      'footnote',
      'Levered IRR. The outlined cell is the base case.',
      ...Array.from(nullCauses, cause => ` n/a: ${cause}.`),
    ),
  );
}
