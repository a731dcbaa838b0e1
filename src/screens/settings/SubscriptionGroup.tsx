import {ActivityIndicator} from 'react-native';
import {Badge} from '../../components/Badge';
import {NoticeCard} from '../../components/NoticeCard';
import {usePalette} from '../../components/usePalette';
import {useEntitlement} from '../../contexts/EntitlementContext';
import {usePaywall} from '../common/usePaywall';
import {useStoreCall} from '../common/useStoreCall';
import {SettingsGroup} from './SettingsGroup';
import {SettingsRow} from './SettingsRow';

const UNCONFIRMED_NOTICE = {
  title: 'Pro is paused',
  message:
    "The store hasn't confirmed your subscription for 7 days. Connect to the internet, then tap Restore purchases.",
};

function ProStatusBadge() {
  const {isPro, isUnconfirmed} = useEntitlement();
  if (isPro) {
    return <Badge label="Active" tone="accent" />;
  }
  return isUnconfirmed ? (
    <Badge label="Unconfirmed" tone="caution" />
  ) : (
    <Badge label="Free plan" tone="neutral" />
  );
}

export function SubscriptionGroup() {
  const palette = usePalette();
  const {isUnconfirmed} = useEntitlement();
  const openPaywall = usePaywall();
  const {runningCallName, notice, restorePurchases} = useStoreCall();
  const visibleNotice = notice ?? (isUnconfirmed ? UNCONFIRMED_NOTICE : null);

  return (
    <>
      <SettingsGroup>
        <SettingsRow
          icon="star-outline"
          label="Perdoor Pro"
          accessory={<ProStatusBadge />}
          onPress={() => openPaywall('settings')}
        />
        <SettingsRow
          icon="refresh-outline"
          label="Restore purchases"
          opensScreen={false}
          accessory={
            runningCallName !== null && (
              <ActivityIndicator
                aria-label="Restoring"
                color={palette.accent}
              />
            )
          }
          onPress={restorePurchases}
        />
      </SettingsGroup>
      {visibleNotice && <NoticeCard notices={[visibleNotice]} />}
    </>
  );
}
