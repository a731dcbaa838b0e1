import {AppText} from '../../components/AppText';
import {SectionCard} from '../../components/SectionCard';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useSettings} from '../../contexts/SettingsContext';
import {useRootNavigation} from '../common/useRootNavigation';
import {useSettingsUpdate} from './useSettingsUpdate';

const COMMON_SYMBOLS = ['$', '€', '£', '¥', '₹'];
const OTHER_OPTION = 'other';

export function CurrencyCard() {
  const navigation = useRootNavigation();
  const {currencySymbol} = useSettings();
  const storeSettings = useSettingsUpdate();
  const isCommonSymbol = COMMON_SYMBOLS.includes(currencySymbol);

  function selectOption(value: string) {
    if (value === OTHER_OPTION) {
      navigation.navigate('CurrencySymbol');
    } else {
      storeSettings({currencySymbol: value});
    }
  }

  return (
    <SectionCard>
      <AppText role="heading" variant="label" weight="semiBold">
        Currency symbol
      </AppText>
      <SegmentedControl
        label="Currency symbol"
        options={[
          ...COMMON_SYMBOLS.map(symbol => ({value: symbol, label: symbol})),
          {
            value: OTHER_OPTION,
            label: isCommonSymbol ? 'Other' : currencySymbol,
          },
        ]}
        selectedValue={isCommonSymbol ? currencySymbol : OTHER_OPTION}
        onSelect={selectOption}
      />
    </SectionCard>
  );
}
