import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {usePalette} from '../components/usePalette';
import {darkPalette} from '../constants/tokens';
import {CompPickerScreen} from '../screens/comps/CompPickerScreen';
import {DealEditorScreen} from '../screens/editor/DealEditorScreen';
import {ImportScreen} from '../screens/import/ImportScreen';
import {PaywallScreen} from '../screens/paywall/PaywallScreen';
import {ResultsScreen} from '../screens/results/ResultsScreen';
import {UnsavedResultsScreen} from '../screens/results/UnsavedResultsScreen';
import {CurrencySymbolScreen} from '../screens/settings/CurrencySymbolScreen';
import {DefaultAssumptionsScreen} from '../screens/settings/DefaultAssumptionsScreen';
import {LegalScreen} from '../screens/settings/LegalScreen';
import {MethodScreen} from '../screens/settings/MethodScreen';
import {TargetsScreen} from '../screens/settings/TargetsScreen';
import type {RootRouteParams} from '../types/navigation';
import {MainTabs} from './MainTabs';

const Stack = createNativeStackNavigator<RootRouteParams>();

function useNavigationTheme() {
  const palette = usePalette();
  return useMemo(() => {
    const baseTheme = palette === darkPalette ? DarkTheme : DefaultTheme;
    const colors = {
      ...baseTheme.colors,
      primary: palette.accent,
      background: palette.page,
      card: palette.card,
      text: palette.text,
      border: palette.divider,
    };
    return {...baseTheme, colors};
  }, [palette]);
}

/**
 * Every screen is a card, none a native modal: on iOS a modal would cover the
 * toast, and could not be presented together with a sheet.
 */
export function RootStack() {
  const prefersReducedMotion = useReducedMotion();
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: prefersReducedMotion ? 'fade' : 'default',
        }}>
        <Stack.Screen name="Tabs" component={MainTabs} />
        <Stack.Screen name="DealEditor" component={DealEditorScreen} />
        <Stack.Screen name="Results" component={ResultsScreen} />
        <Stack.Screen name="UnsavedResults" component={UnsavedResultsScreen} />
        <Stack.Screen name="CompPicker" component={CompPickerScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen
          name="Paywall"
          component={PaywallScreen}
          options={{
            animation: prefersReducedMotion ? 'fade' : 'slide_from_bottom',
          }}
        />
        <Stack.Screen
          name="DefaultAssumptions"
          component={DefaultAssumptionsScreen}
        />
        <Stack.Screen name="Targets" component={TargetsScreen} />
        <Stack.Screen name="CurrencySymbol" component={CurrencySymbolScreen} />
        <Stack.Screen name="Method" component={MethodScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
