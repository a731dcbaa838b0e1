import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Divider} from '../../components/Divider';
import {spacingScale} from '../../constants/tokens';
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
import {TargetBadge} from '../shared/TargetBadge';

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
  return (
    <>
      <View style={styles.topRow}>
        <View style={styles.titles}>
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
        <View style={styles.irr}>
          <AppText
            variant="figure"
            color={standing === 'loss' ? 'loss' : 'text'}
            isTabular>
            {irr}
          </AppText>
          <AppText
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={1.3}>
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
  topRow: {flexDirection: 'row', gap: spacingScale.md},
  titles: {flex: 1, gap: spacingScale.xs},
  irr: {alignItems: 'flex-end', marginTop: -2},
  bottomRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacingScale.xs,
  },
});
