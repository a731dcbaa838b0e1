import {SectionCard} from '../../components/SectionCard';
import type {DealAnalysis} from '../../domain/underwriting/dealAnalysis';
import {buildSaleStatement, buildWaterfall} from '../../utils/statements';
import {CashFlowChart} from './CashFlowChart';
import {Statement} from './Statement';
import {WaterfallTable} from './WaterfallTable';

type WaterfallCardProps = {analysis: DealAnalysis; selectedYear: number};

export function WaterfallCard({analysis, selectedYear}: WaterfallCardProps) {
  return (
    <SectionCard title="Levered waterfall">
      <CashFlowChart
        cashFlows={analysis.results.years.map(row => row.leveredCF)}
        selectedYear={selectedYear}
      />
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
