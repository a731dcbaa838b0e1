import {StyleSheet} from 'react-native';
import {SectionCard} from '../../components/SectionCard';
import {SegmentedControl} from '../../components/SegmentedControl';
import {TextButton} from '../../components/TextButton';
import {spacingScale} from '../../constants/tokens';
import {useEntitlement} from '../../contexts/EntitlementContext';
import type {DealAnalysis} from '../../domain/underwriting/dealAnalysis';
import {buildOperatingSummary} from '../../utils/statements';
import {usePaywall} from '../common/usePaywall';
import {Statement} from './Statement';

type OperatingSummaryCardProps = {
  analysis: DealAnalysis;
  year: number;
  onSelectYear: (year: number) => void;
};

export function OperatingSummaryCard({
  analysis,
  year,
  onSelectYear,
}: OperatingSummaryCardProps) {
  const {isPro} = useEntitlement();
  const openPaywall = usePaywall();
  const {years} = analysis.results;
  const hasLaterYears = years.length > 1;

  return (
    <SectionCard title={`Year ${year} operating summary`}>
      {hasLaterYears && isPro && (
        <SegmentedControl
          label="Year"
          options={years.map(row => ({
            value: row.year,
            label: `Y${row.year}`,
            accessibilityLabel: `Year ${row.year}`,
          }))}
          selectedValue={year}
          onSelect={onSelectYear}
        />
      )}
      <Statement
        rows={buildOperatingSummary(analysis, year)}
        highlightsResult
      />
      {hasLaterYears && !isPro && (
        <TextButton
          label="See every year with Pro"
          icon="lock-closed"
          onPress={() => openPaywall('yearSelector')}
          style={styles.unlockButton}
        />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  unlockButton: {marginTop: -spacingScale.md, marginBottom: -spacingScale.sm},
});
