import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Divider} from '../../components/Divider';
import {useLayoutMetrics} from '../../components/useLayoutMetrics';
import {COMPACT_TEXT_MAX_SCALE, spacingScale} from '../../constants/tokens';
import type {Deal} from '../../domain/deal';
import type {Settings} from '../../domain/settings';
import {calculateGoingInCapRate} from '../../domain/underwriting/dealResults';
import {
  calculateLeveredIrrOutcome,
  getIrrStanding,
} from '../../domain/underwriting/irrOutcome';
import {formatDealFacts} from '../../utils/dealSummary';
import {formatCapRate, formatIrr} from '../../utils/formatters';
import {describeNullIrr} from '../../utils/irrMessages';
import {TargetBadge} from '../common/TargetBadge';

export function summarizeDeal({name, inputs}: Deal, settings: Settings) {
  const outcome = calculateLeveredIrrOutcome(inputs);
  const capRate = formatCapRate(calculateGoingInCapRate(inputs));
  return {
    name,
    facts: formatDealFacts(inputs, settings.currencySymbol, `${capRate} cap`),
    irr: formatIrr(outcome.irr),
    nullIrrCause: describeNullIrr(outcome),
    standing: getIrrStanding(outcome, settings.targets.targetIrrPct),
  };
}

type DealRowContentProps = ReturnType<typeof summarizeDeal> & {
  updatedDate: string;
};

export function DealRowContent({
  name,
  facts,
  irr,
  nullIrrCause,
  standing,
  updatedDate,
}: DealRowContentProps) {
  // At large text sizes the IRR moves beneath the name.
  const isStacked = useLayoutMetrics().textScale > COMPACT_TEXT_MAX_SCALE;
  return (
    <>
      <View style={[styles.top, !isStacked && styles.topRow]}>
        <View style={[styles.titles, !isStacked && styles.flexible]}>
          <AppText variant="heading">{name}</AppText>
          <AppText variant="label" color="secondaryText">
            {facts}
          </AppText>
          {nullIrrCause && (
            <AppText variant="label" color="secondaryText">
              {nullIrrCause}
            </AppText>
          )}
        </View>
        <View style={isStacked ? styles.stackedIrr : styles.irr}>
          <AppText
            variant="figure"
            color={standing === 'loss' ? 'loss' : 'text'}
            isTabular>
            {irr}
          </AppText>
          <AppText
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}>
            Levered IRR
          </AppText>
        </View>
      </View>
      <Divider />
      <View style={styles.bottomRow}>
        <TargetBadge standing={standing} />
        <AppText variant="caption" color="secondaryText">
          {updatedDate}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  top: {gap: spacingScale.md},
  topRow: {flexDirection: 'row'},
  titles: {gap: spacingScale.xs},
  flexible: {flex: 1},
  stackedIrr: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacingScale.sm,
  },
  irr: {alignItems: 'flex-end', marginTop: -2},
  bottomRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacingScale.xs,
  },
});
