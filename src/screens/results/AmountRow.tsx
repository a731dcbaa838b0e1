import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {FigureText} from '../../components/FigureText';
import {useLayoutMetrics} from '../../components/useLayoutMetrics';
import {spacingScale, type ColorRole} from '../../constants/tokens';

type AmountRowProps = {
  label: string;
  amount: string;
  isTotal: boolean;
  amountColor: ColorRole;
};

const MIN_LABEL_WIDTH = 88;

/** The amount moves beneath the label when both do not fit on a line. */
export function AmountRow({
  label,
  amount,
  isTotal,
  amountColor,
}: AmountRowProps) {
  const {textScale} = useLayoutMetrics();
  return (
    <View accessible style={styles.row}>
      <AppText
        weight={isTotal ? 'semiBold' : 'regular'}
        color={isTotal ? 'text' : 'secondaryText'}
        style={[styles.label, {flexBasis: MIN_LABEL_WIDTH * textScale}]}>
        {label}
      </AppText>
      <FigureText
        weight={isTotal ? 'bold' : 'regular'}
        color={amountColor}
        align="right"
        isTabular
        style={styles.amount}>
        {amount}
      </FigureText>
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
  label: {flexGrow: 1},
  amount: {marginLeft: 'auto', maxWidth: '100%'},
});
