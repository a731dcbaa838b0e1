import {lightPalette as colors} from '../constants/tokens';

/**
 * Widths are fluid, and each page's content stays under 900 px. Chromium prints
 * the area inside the margins as 720 × 960 px, and WebKit as about 675 × 900 px.
 * Printing does not wait for web fonts, so the report uses the system's.
 */
export const REPORT_STYLES = `
* { box-sizing: border-box; margin: 0; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font: 11px/14px -apple-system, Roboto, Helvetica, Arial, sans-serif; font-variant: no-common-ligatures tabular-nums; color: ${colors.text}; }
.page { display: flex; flex-direction: column; min-height: 860px; }
.page + .page { page-break-before: always; }
.secondary, .label, .footnote, .axis-title, footer { color: ${colors.secondaryText}; }
.footnote, footer { font-size: 8.5px; line-height: 12px; }
.footnote { margin-top: 5px; }
.spread, .section-heading, .stack-legend, footer { display: flex; justify-content: space-between; align-items: baseline; }
footer { margin-top: auto; padding-top: 12px; }

.title-block { padding: 12px 16px; border-radius: 6px; background: ${colors.header}; color: ${colors.headerSecondaryText}; }
h1 { margin: 3px 0; font-size: 22px; line-height: 27px; color: ${colors.headerText}; overflow-wrap: break-word; }
h1.long-name { font-size: 15px; line-height: 19px; }
.running-title { padding-bottom: 6px; border-bottom: 2px solid ${colors.header}; }
.running-title b { min-width: 0; padding-right: 24px; font-size: 12px; line-height: 16px; overflow-wrap: break-word; }
.date { white-space: nowrap; }

section { margin-top: 15px; page-break-inside: avoid; }
.section-heading { margin-bottom: 5px; padding-bottom: 3px; border-bottom: 1px solid ${colors.fieldBorder}; }
h2 { font-size: 13px; line-height: 16px; }
.columns { display: flex; }
.column { flex: 1; }
.column + .column { margin-left: 22px; }

.returns, .metrics { display: flex; }
.metrics { flex: 1; flex-wrap: wrap; }
.metric { padding: 2px 6px 2px 0; }
.value { font-size: 16px; line-height: 19px; font-weight: 700; }
.long-value { font-size: 10px; line-height: 19px; font-weight: 700; word-break: break-all; }
.note { font-size: 9px; line-height: 11px; color: ${colors.loss}; }
.headline { display: flex; align-items: center; width: 25%; margin-right: 16px; padding: 0 0 0 16px; border-radius: 6px; background: ${colors.page}; }
.headline .value { font-size: 32px; line-height: 38px; }
.returns .metrics .metric { width: 33.3%; }
.four-across .metric { width: 25%; }
.five-across .metric { width: 20%; }
.ratios .value, .ratios .long-value { line-height: 16px; }
.ratios .value { font-size: 13px; }

.stack-bar { display: flex; height: 12px; margin: 7px 0 5px; border-radius: 3px; overflow: hidden; }
.swatch { display: inline-block; width: 7px; height: 7px; margin-right: 5px; border-radius: 2px; }
.debt { background: ${colors.seniorDebt}; }
.equity { background: ${colors.accent}; }

table { width: 100%; border-collapse: collapse; font: inherit; }
td { padding: 1px 0; text-align: right; white-space: nowrap; }
td.label { text-align: left; }
.statement td { padding: 1.5px 0; }
.statement + .statement { margin-top: 17px; }
.total td { border-top: 1px solid ${colors.divider}; font-weight: 700; color: ${colors.text}; }
.assumptions { font-size: 10px; line-height: 13px; }
.assumptions + .assumptions { margin-top: 4px; }
.assumptions td.label { padding-right: 6px; white-space: normal; }
.group-title td { font-weight: 700; color: ${colors.accent}; }
.estimate td { color: ${colors.caution}; }

.chart { display: flex; justify-content: center; margin: 9px 0; font-size: 8.5px; text-align: center; white-space: nowrap; }
.chart-year { display: flex; flex: 1; flex-direction: column; }
.chart-year .secondary { margin-top: auto; }
.bar { width: 70%; max-width: 64px; margin: 0 auto; background: ${colors.accentMuted}; }
.bar.negative { background: ${colors.lossMuted}; }
.waterfall { font-size: 10px; }
.waterfall td { padding: 2px 5px; border-bottom: 1px solid ${colors.divider}; }
.waterfall.dense { font-size: 8px; }
.waterfall.dense td { padding: 2px; }
.subtotal { font-weight: 700; background: ${colors.page}; }
.column-titles td { font-weight: 700; background: ${colors.header}; color: ${colors.headerText}; }

.axis-title { padding-left: 16%; text-align: center; }
.sensitivity { font-size: 10px; table-layout: fixed; border-collapse: separate; border-spacing: 2px; }
.sensitivity td { text-align: center; }
.scenario { height: 28px; border-radius: 3px; background: ${colors.page}; }
.base { border: 1.5px solid ${colors.text}; font-weight: 700; }
`;
