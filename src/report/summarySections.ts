import {
  listKeyRatioKeys,
  SECONDARY_RETURN_KEYS,
  type MetricKey,
} from '../constants/metrics';
import type {DealFigures} from '../domain/underwriting/dealAnalysis';
import {formatMoney, formatPercent} from '../utils/formatters';
import {describeMetric} from '../utils/metricDescriptions';
import {calculateDisplayedAmounts} from '../utils/displayedAmounts';
import {
  buildCapitalStack,
  buildOperatingSummary,
  buildSourcesAndUses,
  type CapitalLayer,
} from '../utils/statements';
import {
  renderBlock,
  renderColumns,
  renderElement,
  renderSection,
  type Markup,
} from './markup';
import {renderStatement} from './statementTable';

/** A longer value is set in smaller type, so that it fits its cell. */
const MAX_FULL_SIZE_LENGTH = 12;

function renderMetric(
  key: MetricKey,
  figures: DealFigures,
  currencySymbol: string,
): Markup {
  const {label, value, note} = describeMetric(key, figures, currencySymbol);
  // The screens abbreviate the profit; the report gives the statements' amount.
  const text =
    key === 'totalProfit'
      ? formatMoney(
          calculateDisplayedAmounts(figures).totalProfit,
          currencySymbol,
        )
      : value;
  return renderBlock(
    'metric',
    renderBlock('secondary', label),
    renderBlock(
      text.length > MAX_FULL_SIZE_LENGTH ? 'long-value' : 'value',
      text,
    ),
    renderBlock('note', note),
  );
}

export function renderReturns(
  figures: DealFigures,
  currencySymbol: string,
): Markup {
  return renderSection(
    'Returns',
    'Before income tax',
    renderBlock(
      'returns',
      renderBlock(
        'headline',
        renderMetric('leveredIrr', figures, currencySymbol),
      ),
      renderBlock(
        'metrics',
        ...SECONDARY_RETURN_KEYS.map(key =>
          renderMetric(key, figures, currencySymbol),
        ),
      ),
    ),
  );
}

export function renderKeyRatios(
  figures: DealFigures,
  currencySymbol: string,
): Markup {
  const keys = listKeyRatioKeys(figures.inputs);
  return renderSection(
    'Key ratios',
    null,
    renderBlock(
      `metrics ratios ${keys.length > 8 ? 'five-across' : 'four-across'}`,
      ...keys.map(key => renderMetric(key, figures, currencySymbol)),
    ),
  );
}

export function renderCapitalStack(
  figures: DealFigures,
  currencySymbol: string,
): Markup {
  const {total, debt, equity} = buildCapitalStack(figures);
  const renderSegment = (className: string, {share}: CapitalLayer) =>
    renderElement('div', {
      class: className,
      style: `width: ${formatPercent(share)}`,
    });
  const renderLegend = (className: string, layer: CapitalLayer) =>
    renderBlock(
      '',
      renderBlock(`swatch ${className}`),
      `${layer.label} · ${formatPercent(layer.share)} · `,
      renderElement('b', {}, formatMoney(layer.amount, currencySymbol)),
    );
  return renderSection(
    'Capital stack',
    `${formatMoney(total, currencySymbol)} total`,
    renderBlock(
      'stack-bar',
      renderSegment('debt', debt),
      renderSegment('equity', equity),
    ),
    renderBlock(
      'stack-legend',
      renderLegend('debt', debt),
      renderLegend('equity', equity),
    ),
  );
}

export function renderClosingAndFirstYear(
  figures: DealFigures,
  currencySymbol: string,
): Markup {
  const {sources, uses} = buildSourcesAndUses(figures);
  return renderColumns(
    [
      renderSection(
        'Sources & Uses',
        null,
        renderStatement(sources, currencySymbol),
        renderStatement(uses, currencySymbol),
      ),
    ],
    [
      renderSection(
        'Year 1 operating summary',
        null,
        renderStatement(buildOperatingSummary(figures, 1), currencySymbol),
      ),
    ],
  );
}
