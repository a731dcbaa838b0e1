import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, type IconName} from '../components/Icon';
import {usePalette} from '../components/usePalette';
import {fontFamilies, textStyles} from '../constants/tokens';
import {CompareScreen} from '../screens/compare/CompareScreen';
import {DealsScreen} from '../screens/deals/DealsScreen';
import {AppSettingsScreen} from '../screens/settings/AppSettingsScreen';
import type {TabRouteParams} from '../types/navigation';
import {useOpenedFiles} from './useOpenedFiles';

const Tabs = createBottomTabNavigator<TabRouteParams>();

const TAB_BAR_HEIGHT = 56;

const TAB_ICONS: Record<
  keyof TabRouteParams,
  {focused: IconName; unfocused: IconName}
> = {
  Deals: {focused: 'business', unfocused: 'business-outline'},
  Compare: {focused: 'stats-chart', unfocused: 'stats-chart-outline'},
  Settings: {focused: 'settings', unfocused: 'settings-outline'},
};

export function MainTabs() {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  // This screen is the bottom of the stack, so it is mounted for the app's lifetime.
  useOpenedFiles();

  return (
    <Tabs.Navigator
      screenOptions={({route}) => ({
        headerShown: false,
        tabBarAccessibilityLabel: route.name,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: palette.secondaryText,
        tabBarStyle: {height: TAB_BAR_HEIGHT + insets.bottom},
        tabBarLabelStyle: {
          fontFamily: fontFamilies.semiBold,
          fontSize: textStyles.caption.fontSize,
          lineHeight: textStyles.caption.lineHeight,
          fontWeight: 'normal',
        },
        tabBarIcon: ({focused}) => (
          <Icon
            name={TAB_ICONS[route.name][focused ? 'focused' : 'unfocused']}
            color={focused ? 'accent' : 'secondaryText'}
            size={24}
          />
        ),
      })}>
      <Tabs.Screen name="Deals" component={DealsScreen} />
      <Tabs.Screen name="Compare" component={CompareScreen} />
      <Tabs.Screen name="Settings" component={AppSettingsScreen} />
    </Tabs.Navigator>
  );
}
