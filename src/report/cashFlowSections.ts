import type {DealFigures} from '../domain/underwriting/dealAnalysis';
import {
  formatCompactMoney,
  formatInputPercent,
  formatMoney,
} from '../utils/formatters';
import {
  calculateDisplayedAmounts,
  calculateDisplayedNoi,
} from '../utils/displayedAmounts';
import {
  buildProfitStatement,
  buildSaleStatement,
  buildWaterfall,
} from '../utils/statements';
import {
  renderBlock,
  renderCell,
  renderElement,
  renderRow,
  renderSection,
  renderTable,
  type Markup,
} from './markup';
import {renderStatement} from './statementTable';

const CHART_HEIGHT_PX = 64;

/** Eight columns of longer amounts fit the page only in smaller type. */
const MAX_FULL_SIZE_LENGTH = 12;

/** One bar a year, on a common zero line. */
function renderCashFlowChart(figures: DealFigures): Markup {
  const amounts = calculateDisplayedAmounts(figures).years.map(
    row => row.leveredCF,
  );
  const highest = Math.max(0, ...amounts);
  const range = highest - Math.min(0, ...amounts) || 1;
  const toPixels = (amount: number) =>
    `${((amount / range) * CHART_HEIGHT_PX).toFixed(1)}px`;
  const renderBar = (amount: number, index: number) =>
    renderBlock(
      'chart-year',
      renderElement(
        'div',
        {style: `padding-top: ${toPixels(highest - Math.max(0, amount))}`},
        formatCompactMoney(amount, ''),
      ),
      renderElement('div', {
        class: amount < 0 ? 'bar negative' : 'bar',
        style: `height: ${toPixels(Math.abs(amount))}`,
      }),
      renderBlock('secondary', `Y${index + 1}`),
    );
  return renderBlock('chart', ...amounts.map(renderBar));
}

/** Years run down the page, so that a 15-year hold fits its width. */
export function renderWaterfall(
  figures: DealFigures,
  currencySymbol: string,
): Markup {
  const {years} = figures.results;
  const columns = buildWaterfall(figures).map(({label, amounts, isTotal}) => ({
    label,
    className: isTotal ? 'subtotal' : '',
    texts: amounts.map(amount => formatMoney(amount, '')),
  }));
  const isDense = columns.some(({texts}) =>
    texts.some(text => text.length > MAX_FULL_SIZE_LENGTH),
  );
  return renderSection(
    'Levered waterfall',
    `Levered cash flow before the sale, in ${currencySymbol}`,
    years.length > 1 ? renderCashFlowChart(figures) : null,
    renderTable(
      isDense ? 'waterfall dense' : 'waterfall',
      renderRow(
        'column-titles',
        renderCell('label', 'Year'),
        ...columns.map(({label, className}) => renderCell(className, label)),
      ),
      ...years.map(({year}) =>
        renderRow(
          '',
          renderCell('label', String(year)),
          ...columns.map(({className, texts}) =>
            renderCell(className, texts[year - 1]),
          ),
        ),
      ),
    ),
  );
}

export function renderSale(
  figures: DealFigures,
  currencySymbol: string,
): Markup {
  const {inputs} = figures;
  const exitYear = inputs.holdYears + 1;
  const exitNoi = calculateDisplayedNoi(inputs, exitYear);
  return renderSection(
    `Sale at end of Year ${inputs.holdYears}`,
    null,
    renderStatement(buildSaleStatement(figures), currencySymbol),
    renderBlock(
      'footnote',
      `Priced on Year ${exitYear} NOI of ${formatMoney(exitNoi, currencySymbol)} at an exit cap of ${formatInputPercent(inputs.exitCapPct, 2)}.`,
    ),
  );
}

export function renderProfit(
  figures: DealFigures,
  currencySymbol: string,
): Markup {
  return renderSection(
    'Profit over the hold',
    null,
    renderStatement(buildProfitStatement(figures), currencySymbol),
  );
}
