import {SectionCard} from '../../components/SectionCard';
import type {DealAnalysis} from '../../domain/underwriting/dealAnalysis';
import {calculateDisplayedAmounts} from '../../utils/displayedAmounts';
import {buildSaleStatement, buildWaterfall} from '../../utils/statements';
import {CashFlowChart} from './CashFlowChart';
import {Statement} from './Statement';
import {WaterfallTable} from './WaterfallTable';

type WaterfallCardProps = {analysis: DealAnalysis; selectedYear: number};

export function WaterfallCard({analysis, selectedYear}: WaterfallCardProps) {
  const cashFlows = calculateDisplayedAmounts(analysis).years.map(
    row => row.leveredCF,
  );
  return (
    <SectionCard title="Levered waterfall">
      {cashFlows.length > 1 && (
        <CashFlowChart cashFlows={cashFlows} selectedYear={selectedYear} />
      )}
      <WaterfallTable
        rows={buildWaterfall(analysis)}
        selectedYear={selectedYear}
      />
      <Statement
        title={`Sale at end of Year ${analysis.inputs.holdYears}`}
        rows={buildSaleStatement(analysis)}
      />
    </SectionCard>
  );
}
