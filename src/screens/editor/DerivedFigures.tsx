import {Fragment, memo} from 'react';
import {FigureText} from '../../components/FigureText';
import {InsetNote} from '../../components/InsetNote';
import {spacingScale} from '../../constants/tokens';
import type {InputSectionTitle} from '../../domain/inputFields';
import type {DealAnalysis} from '../../domain/underwriting/dealAnalysis';
import {EMPTY_FIGURE, formatCapRate, formatMoney} from '../../utils/formatters';
import {bindMinusSigns} from '../../utils/lineBreaks';
import {
  calculateDisplayedAmounts,
  type DisplayedAmounts,
} from '../../utils/displayedAmounts';

type DerivedFiguresProps = {
  section: InputSectionTitle;
  analysis: DealAnalysis | null;
  currencySymbol: string;
};

type DerivedFigure = {
  label: string;
  format: (analysis: DealAnalysis, currencySymbol: string) => string;
};

/** The amount is rounded as on Results, whose rows add up. */
function defineMoneyFigure(
  label: string,
  getAmount: (displayed: DisplayedAmounts) => number,
): DerivedFigure {
  return {
    label,
    format: (analysis, symbol) =>
      formatMoney(getAmount(calculateDisplayedAmounts(analysis)), symbol),
  };
}

const SECTION_FIGURES: Record<InputSectionTitle, DerivedFigure[]> = {
  Property: [
    {
      label: 'Price per unit',
      format: ({metrics}, symbol) => formatMoney(metrics.pricePerUnit, symbol),
    },
  ],
  Income: [
    defineMoneyFigure('Year 1 income', displayed => displayed.years[0].egi),
  ],
  Expenses: [
    defineMoneyFigure('Year 1 NOI', displayed => displayed.years[0].noi),
    {
      label: 'cap rate',
      format: ({metrics}) => formatCapRate(metrics.goingInCapRate),
    },
  ],
  Debt: [
    defineMoneyFigure('Loan', displayed => displayed.loanAmount),
    defineMoneyFigure('equity', displayed => displayed.equity),
  ],
  Exit: [defineMoneyFigure('Sale price', displayed => displayed.salePrice)],
};

/** Always rendered, so that the fields do not move while the user types. */
export const DerivedFigures = memo(function DerivedFigures({
  section,
  analysis,
  currencySymbol,
}: DerivedFiguresProps) {
  return (
    <InsetNote>
      {SECTION_FIGURES[section].map(({label, format}, index) => (
        <Fragment key={label}>
          {index > 0 && ' · '}
          {label}{' '}
          <FigureText inset={spacingScale.xl} variant="label" weight="semiBold">
            {analysis
              ? bindMinusSigns(format(analysis, currencySymbol))
              : EMPTY_FIGURE}
          </FigureText>
        </Fragment>
      ))}
    </InsetNote>
  );
});
