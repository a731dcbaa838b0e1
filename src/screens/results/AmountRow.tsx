import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {spacingScale, type ColorRole} from '../../constants/tokens';

type AmountRowProps = {
  label: string;
  amount: string;
  isTotal: boolean;
  amountColor: ColorRole;
};

/** The amount moves beneath the label when both do not fit on a line. */
export function AmountRow({
  label,
  amount,
  isTotal,
  amountColor,
}: AmountRowProps) {
  return (
    <View accessible style={styles.row}>
      <AppText
        weight={isTotal ? 'semiBold' : 'regular'}
        color={isTotal ? 'text' : 'secondaryText'}
        style={styles.label}>
        {label}
      </AppText>
      <AppText
        weight={isTotal ? 'bold' : 'regular'}
        color={amountColor}
        align="right"
        isTabular
        style={styles.amount}>
        {amount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacingScale.sm,
    paddingVertical: 6,
  },
  label: {flexGrow: 1, flexBasis: '50%'},
  amount: {marginLeft: 'auto', maxWidth: '100%'},
});
