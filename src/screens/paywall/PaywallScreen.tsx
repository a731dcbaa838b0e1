import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {ActionButton} from '../../components/ActionButton';
import {AppText} from '../../components/AppText';
import {HeaderButton} from '../../components/HeaderButton';
import {ScreenLayout} from '../../components/ScreenLayout';
import {TitleHeader} from '../../components/TitleHeader';
import {useDeals} from '../../contexts/DealsContext';
import {useEntitlement} from '../../contexts/EntitlementContext';
import {useRouteObjects} from '../../contexts/RouteObjectsContext';
import type {RootScreenProps} from '../../types/navigation';
import {PaywallContent} from './PaywallContent';
import {describePaywallReason} from './paywallReasons';

export function PaywallScreen({navigation, route}: RootScreenProps<'Paywall'>) {
  const {reason} = route.params;
  const {deals} = useDeals();
  const {isPro} = useEntitlement();
  const {runUnlockAction} = useRouteObjects();
  const isFocused = useIsFocused();
  // A subscriber arrives only from Settings; every other reason is a gate.
  const [hasOpenedAsSubscriber] = useState(isPro && reason === 'settings');
  const isSubscriber = hasOpenedAsSubscriber && isPro;
  const isUnlocked = !hasOpenedAsSubscriber && isPro;

  // This also covers a pending purchase that is approved while the screen is open.
  useEffect(() => {
    if (isUnlocked && isFocused) {
      navigation.goBack();
      runUnlockAction();
    }
  }, [isUnlocked, isFocused, navigation, runUnlockAction]);

  return (
    <ScreenLayout
      header={
        <TitleHeader
          title={
            <>
              Perdoor{' '}
              <AppText variant="title" color="headerAction">
                Pro
              </AppText>
            </>
          }
          subtitle={
            isSubscriber
              ? 'Everything is unlocked. Thank you.'
              : describePaywallReason(reason, deals.length)
          }
          action={
            <HeaderButton
              label="Close"
              icon="close"
              isProminent
              onPress={() => navigation.goBack()}
            />
          }
        />
      }>
      <PaywallContent
        isSubscriber={isSubscriber}
        freeAction={
          reason === 'addDeal' && (
            <ActionButton
              label="Calculate without saving"
              variant="secondary"
              onPress={() =>
                navigation.replace('DealEditor', {isCalculateOnly: true})
              }
            />
          )
        }
      />
    </ScreenLayout>
  );
}
