import type {DealContent} from '../domain/deal';
import {
  calculateDealFigures,
  type DealFigures,
} from '../domain/underwriting/dealAnalysis';
import {formatCount, formatMoney} from '../utils/formatters';
import {renderAssumptions} from './assumptionsSection';
import {renderProfit, renderSale, renderWaterfall} from './cashFlowSections';
import {
  renderBlock,
  renderColumns,
  renderElement,
  renderSection,
  type Markup,
} from './markup';
import {REPORT_STYLES} from './reportStyles';
import {renderSensitivity} from './sensitivitySection';
import {
  renderCapitalStack,
  renderClosingAndFirstYear,
  renderKeyRatios,
  renderReturns,
} from './summarySections';

export type ReportOptions = {
  content: DealContent;
  currencySymbol: string;
  createdAt: Date;
  platform: 'ios' | 'android';
};

/**
 * iOS ignores `@page` and takes the same margin from the PDF library's padding.
 * Android's printed area is taller in CSS pixels, so its footer sits lower.
 */
const ANDROID_STYLES =
  '@page { size: letter; margin: 36pt; } .page { min-height: 940px; }';

/** A longer name is set in smaller type, so that it takes at most two lines. */
const MAX_FULL_SIZE_NAME_LENGTH = 40;

const METHOD_NOTE = [
  'Cash flows arrive at the end of each year. FFO is NOI less interest, and AFFO is FFO less the capex reserve.',
  'Amortization starts after the interest-only period. A renovation premium phases in evenly and is paid for from the capex budget.',
  'Cap rate, debt yield and lender DSCR use Year 1 NOI without that premium.',
  'Lender DSCR deducts the reserve and uses amortizing payments, over 30 years for an interest-only loan.',
].join(' ');

function renderTitleBlock(
  {name, inputs}: DealContent,
  dateText: string,
  currencySymbol: string,
): Markup {
  const isLongName = name.length > MAX_FULL_SIZE_NAME_LENGTH;
  return renderBlock(
    'title-block',
    renderBlock(
      'spread',
      renderBlock('', 'Multifamily acquisition summary'),
      renderBlock('date', dateText),
    ),
    renderElement('h1', {class: isLongName ? 'long-name' : ''}, name),
    [
      formatMoney(inputs.price, currencySymbol),
      formatCount(inputs.units, 'unit'),
      `${inputs.holdYears}-year hold`,
    ].join(' · '),
  );
}

function renderPage(pageNumber: number, ...sections: Markup[]): Markup {
  return renderBlock(
    'page',
    ...sections,
    renderElement(
      'footer',
      {},
      renderBlock(
        '',
        'Prepared with Perdoor. These figures are projections from the assumptions shown, not an appraisal.',
      ),
      renderBlock('', `Page ${pageNumber} of 2`),
    ),
  );
}

function renderPages(
  {content, currencySymbol, createdAt}: ReportOptions,
  figures: DealFigures,
): Markup[] {
  const dateText = createdAt.toLocaleDateString('en-US', {
    year: 'numeric',
    month: 'long',
    day: 'numeric',
  });
  return [
    renderPage(
      1,
      renderTitleBlock(content, dateText, currencySymbol),
      renderReturns(figures, currencySymbol),
      renderKeyRatios(figures, currencySymbol),
      renderCapitalStack(figures, currencySymbol),
      renderClosingAndFirstYear(figures, currencySymbol),
      renderAssumptions(content, currencySymbol),
    ),
    renderPage(
      2,
      renderBlock(
        'running-title spread',
        renderElement('b', {}, content.name),
        renderBlock('date secondary', dateText),
      ),
      renderWaterfall(figures, currencySymbol),
      renderColumns(
        [
          renderSale(figures, currencySymbol),
          renderProfit(figures, currencySymbol),
        ],
        [renderSensitivity(content.inputs)],
      ),
      renderSection('Method', null, renderBlock('footnote', METHOD_NOTE)),
    ),
  ];
}

/**
 * Two US Letter pages, with no script and no external resource. The report goes
 * to brokers and lenders, so it holds no notes, targets, warnings or offer guide.
 */
export function buildReportHtml(options: ReportOptions): string {
  const {content, platform} = options;
  const title = renderElement('title', {}, content.name);
  const figures = calculateDealFigures(content.inputs);
  const body = renderElement('body', {}, ...renderPages(options, figures));
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
${title.html}
<style>${REPORT_STYLES}${platform === 'android' ? ANDROID_STYLES : ''}</style>
</head>
${body.html}
</html>`;
}
