import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider} from '../../components/Divider';
import {SectionTitle} from '../../components/SectionTitle';
import {spacingScale, type ColorRole} from '../../constants/tokens';
import {useSettings} from '../../contexts/SettingsContext';
import {formatMoney} from '../../utils/formatters';
import type {StatementRow} from '../../utils/statements';
import {AmountRow} from './AmountRow';

type StatementProps = {
  title?: string;
  rows: readonly StatementRow[];
  /** Colours the last row as a gain or a loss. */
  highlightsResult?: boolean;
};

export function Statement({
  title,
  rows,
  highlightsResult = false,
}: StatementProps) {
  const {currencySymbol} = useSettings();

  function getAmountColor(row: StatementRow): ColorRole {
    if (!highlightsResult || row !== rows[rows.length - 1]) {
      return 'text';
    }
    return row.amount < 0 ? 'loss' : 'accent';
  }

  return (
    <View>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      {rows.map(row => (
        <Fragment key={row.label}>
          {row.isTotal && <Divider style={styles.divider} />}
          <AmountRow
            label={row.label}
            amount={formatMoney(row.amount, currencySymbol)}
            isTotal={row.isTotal}
            amountColor={getAmountColor(row)}
          />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  divider: {marginVertical: spacingScale.xs},
});
