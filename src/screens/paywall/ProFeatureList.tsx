import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import type {IconName} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import {spacingScale} from '../../constants/tokens';

const PRO_FEATURES: {icon: IconName; label: string}[] = [
  {icon: 'infinite-outline', label: 'Unlimited deals'},
  {icon: 'calendar-outline', label: 'Year-by-year cash flows'},
  {icon: 'layers-outline', label: 'FFO and AFFO waterfall'},
  {icon: 'grid-outline', label: 'IRR sensitivity matrix'},
  {icon: 'stats-chart-outline', label: 'Side-by-side comparison'},
  {icon: 'copy-outline', label: 'Comp averaging'},
  {icon: 'document-text-outline', label: 'PDF reports'},
];

export function ProFeatureList() {
  return (
    <View style={styles.list}>
      {PRO_FEATURES.map(({icon, label}) => (
        <View key={label} style={styles.feature}>
          <IconTile name={icon} />
          <AppText weight="semiBold" style={styles.label}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {flexGrow: 1, gap: spacingScale.sm, paddingBottom: spacingScale.xs},
  feature: {flexDirection: 'row', alignItems: 'center', gap: spacingScale.md},
  label: {flex: 1},
});
