import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {usePalette} from '../../components/usePalette';
import {IRR_STANDING_TONES} from '../../constants/irrStandings';
import {spacingScale, toneColors} from '../../constants/tokens';
import {
  getIrrStanding,
  type IrrOutcome,
} from '../../domain/underwriting/irrOutcome';
import {describeNullIrr, formatSensitivityCell} from '../../utils/irrMessages';
import {describeStanding} from '../common/TargetBadge';

type SensitivityCellProps = {
  /** Null when the cell's exit cap rate is not positive. */
  outcome: IrrOutcome | null;
  targetIrrPct: number;
  /** Names both axis values for screen readers. */
  scenario: string;
  isBase: boolean;
};

export function SensitivityCell({
  outcome,
  targetIrrPct,
  scenario,
  isBase,
}: SensitivityCellProps) {
  const palette = usePalette();
  const standing = outcome && getIrrStanding(outcome, targetIrrPct);
  const colors =
    toneColors[standing ? IRR_STANDING_TONES[standing] : 'neutral'];
  const text = formatSensitivityCell(outcome);
  const spokenDetails = [
    text,
    outcome && describeNullIrr(outcome),
    standing && describeStanding(standing),
    isBase && 'this deal',
  ];

  return (
    <View style={[styles.cell, {backgroundColor: palette[colors.tint]}]}>
      {isBase && (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.outline,
            {borderColor: palette.text},
          ]}
        />
      )}
      <AppText
        aria-label={`${scenario}: ${spokenDetails.filter(Boolean).join(', ')}`}
        variant="tableCaption"
        // Weight repeats what the colour says.
        weight={standing === 'meetsTarget' ? 'bold' : 'medium'}
        color={colors.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacingScale.sm,
  },
  outline: {
    borderWidth: 2,
    borderRadius: spacingScale.sm,
  },
});
