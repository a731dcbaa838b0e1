import {useState} from 'react';
import {SectionCard} from '../../components/SectionCard';
import {useEntitlement} from '../../contexts/EntitlementContext';
import type {DealAnalysis} from '../../domain/underwriting/dealAnalysis';
import {buildSourcesAndUses} from '../../utils/statements';
import {CapitalStackCard} from './CapitalStackCard';
import {LockedCard} from './LockedCard';
import {OperatingSummaryCard} from './OperatingSummaryCard';
import {SensitivityCard} from './SensitivityCard';
import {Statement} from './Statement';
import {WaterfallCard} from './WaterfallCard';

type CashFlowCardsProps = {analysis: DealAnalysis};

/** The statements, and the Pro analysis or its locked placeholders. */
export function CashFlowCards({analysis}: CashFlowCardsProps) {
  const {isPro} = useEntitlement();
  const [selectedYear, setSelectedYear] = useState(1);
  // An edit can shorten the hold, and Pro can lapse, while a later year is selected.
  const year = isPro ? Math.min(selectedYear, analysis.inputs.holdYears) : 1;
  const {sources, uses} = buildSourcesAndUses(analysis);

  return (
    <>
      <OperatingSummaryCard
        analysis={analysis}
        year={year}
        onSelectYear={setSelectedYear}
      />
      <CapitalStackCard analysis={analysis} />
      <SectionCard title="Sources & Uses">
        <Statement title="Sources" rows={sources} />
        <Statement title="Uses" rows={uses} />
      </SectionCard>
      {isPro ? (
        <>
          <WaterfallCard analysis={analysis} selectedYear={year} />
          <SensitivityCard analysis={analysis} />
        </>
      ) : (
        <>
          <LockedCard
            title="Levered waterfall"
            message="See FFO, AFFO and cash flow for every year"
            reason="waterfall"
          />
          <LockedCard
            title="IRR sensitivity"
            message="See how exit cap and rent growth move the IRR"
            reason="sensitivity"
          />
        </>
      )}
    </>
  );
}
