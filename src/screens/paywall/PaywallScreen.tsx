import {useState} from 'react';
import {ActionButton} from '../../components/ActionButton';
import {AppText} from '../../components/AppText';
import {HeaderButton} from '../../components/HeaderButton';
import {ScreenLayout} from '../../components/ScreenLayout';
import {TitleHeader} from '../../components/TitleHeader';
import {useDeals} from '../../contexts/DealsContext';
import {useEntitlement} from '../../contexts/EntitlementContext';
import {useRouteObjects} from '../../contexts/RouteObjectsContext';
import type {RootScreenProps} from '../../types/navigation';
import {useAutoClose} from '../common/useAutoClose';
import {PaywallContent} from './PaywallContent';
import {describePaywallReason} from './paywallReasons';

export function PaywallScreen({navigation, route}: RootScreenProps<'Paywall'>) {
  const {reason} = route.params;
  const {deals} = useDeals();
  const {isPro} = useEntitlement();
  const [onUnlock] = useState(useRouteObjects().unlockAction.getValue);
  // A subscriber arrives only from Settings; every other reason is a gate.
  const [hasOpenedAsSubscriber] = useState(isPro && reason === 'settings');
  const isSubscriber = hasOpenedAsSubscriber && isPro;
  const isUnlocked = !hasOpenedAsSubscriber && isPro;

  // This also covers a pending purchase that is approved while the screen is open.
  useAutoClose(isUnlocked, onUnlock);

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
