import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {CardRow} from '../../components/CardRow';
import {Icon} from '../../components/Icon';
import {TouchTarget} from '../../components/TouchTarget';
import {usePalette} from '../../components/usePalette';
import {COMPACT_TEXT_MAX_SCALE, spacingScale} from '../../constants/tokens';
import {useSettings} from '../../contexts/SettingsContext';
import type {Deal} from '../../domain/deal';
import {calculateLeveredIrrOutcome} from '../../domain/underwriting/irrOutcome';
import {formatDealFacts} from '../../utils/dealSummary';
import {formatIrr} from '../../utils/formatters';
import {describeNullIrr} from '../../utils/irrMessages';

type DealChecklistRowProps = {
  deal: Deal;
  isChecked: boolean;
  isFirst: boolean;
  isLast: boolean;
  onToggle: (dealId: string) => void;
};

export const DealChecklistRow = memo(function DealChecklistRow({
  deal,
  isChecked,
  isFirst,
  isLast,
  onToggle,
}: DealChecklistRowProps) {
  const palette = usePalette();
  const {currencySymbol} = useSettings();
  const outcome = calculateLeveredIrrOutcome(deal.inputs);
  const facts = formatDealFacts(deal.inputs, currencySymbol);
  const irr = formatIrr(outcome.irr);
  const nullIrrCause = describeNullIrr(outcome);

  return (
    <CardRow isFirst={isFirst} isLast={isLast}>
      <TouchTarget
        role="checkbox"
        aria-checked={isChecked}
        aria-label={`${deal.name}, ${facts}, levered IRR ${nullIrrCause ?? irr}`}
        onPress={() => onToggle(deal.id)}
        style={styles.row}>
        <View
          style={[
            styles.checkbox,
            isChecked
              ? {backgroundColor: palette.accent, borderColor: palette.accent}
              : {borderColor: palette.fieldBorder},
          ]}>
          {isChecked && <Icon name="checkmark" color="onAccent" size={18} />}
        </View>
        <View style={styles.texts}>
          <AppText weight="semiBold">{deal.name}</AppText>
          <AppText variant="label" color="secondaryText">
            {facts}
          </AppText>
          {nullIrrCause && (
            <AppText variant="caption" color="secondaryText">
              {nullIrrCause}
            </AppText>
          )}
        </View>
        <AppText
          weight="semiBold"
          isTabular
          maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}>
          {irr}
        </AppText>
      </TouchTarget>
    </CardRow>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    paddingVertical: spacingScale.md,
  },
  checkbox: {
    width: spacingScale.xl,
    height: spacingScale.xl,
    borderRadius: 7,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: {flex: 1},
});
