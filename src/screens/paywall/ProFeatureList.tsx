import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import type {IconName} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import {spacingScale} from '../../constants/tokens';

const PRO_FEATURES: {icon: IconName; label: string; detail: string}[] = [
  {
    icon: 'infinite-outline',
    label: 'Unlimited deals',
    detail: 'Keep your whole pipeline in your pocket',
  },
  {
    icon: 'calendar-outline',
    label: 'Year-by-year cash flows',
    detail: 'From Year 1 to the sale',
  },
  {
    icon: 'layers-outline',
    label: 'FFO and AFFO waterfall',
    detail: 'Follow the cash from NOI to your equity',
  },
  {
    icon: 'grid-outline',
    label: 'IRR sensitivity matrix',
    detail: '25 cases of exit cap and rent growth',
  },
  {
    icon: 'stats-chart-outline',
    label: 'Side-by-side comparison',
    detail: 'Any number of deals, best values marked',
  },
  {
    icon: 'copy-outline',
    label: 'Comp averaging',
    detail: 'Start a deal from the ones you know',
  },
  {
    icon: 'document-text-outline',
    label: 'PDF reports',
    detail: 'Two pages, ready for a lender',
  },
];

export function ProFeatureList() {
  return (
    <View style={styles.list}>
      {PRO_FEATURES.map(({icon, label, detail}) => (
        <View key={label} style={styles.feature}>
          <IconTile name={icon} />
          <View accessible style={styles.texts}>
            <AppText weight="semiBold">{label}</AppText>
            <AppText variant="caption" color="secondaryText">
              {detail}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {flexGrow: 1, gap: spacingScale.md, paddingBottom: spacingScale.xs},
  feature: {flexDirection: 'row', alignItems: 'center', gap: spacingScale.md},
  texts: {flex: 1},
});
