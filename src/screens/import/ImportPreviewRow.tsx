import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {spacingScale} from '../../constants/tokens';
import {useSettings} from '../../contexts/SettingsContext';
import type {Deal} from '../../domain/deal';
import {calculateLeveredIrrOutcome} from '../../domain/underwriting/irrOutcome';
import {formatDealFacts} from '../../utils/dealSummary';
import {formatIrr} from '../../utils/formatters';
import {describeNullIrr} from '../../utils/irrMessages';

type ImportPreviewRowProps = {deal: Deal; isSkipped: boolean};

export function ImportPreviewRow({deal, isSkipped}: ImportPreviewRowProps) {
  const {currencySymbol} = useSettings();
  const outcome = calculateLeveredIrrOutcome(deal.inputs);
  const irr = `${formatIrr(outcome.irr)} IRR`;
  const nullIrrCause = describeNullIrr(outcome);
  return (
    <View accessible style={styles.row}>
      <View style={styles.texts}>
        <AppText weight="semiBold">{deal.name}</AppText>
        <AppText variant="label" color="secondaryText">
          {formatDealFacts(deal.inputs, currencySymbol, irr)}
          {nullIrrCause && `\n${nullIrrCause}`}
        </AppText>
      </View>
      {isSkipped && <Badge label="Skipped" tone="caution" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.sm,
    paddingVertical: spacingScale.md,
  },
  texts: {flex: 1},
});
