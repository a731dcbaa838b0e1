import {ActionButton} from '../../components/ActionButton';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {NoticeCard, type Notice} from '../../components/NoticeCard';
import {SectionCard} from '../../components/SectionCard';
import {showToast} from '../../components/ToastHost';
import {useEntitlement} from '../../contexts/EntitlementContext';
import {useServices} from '../../contexts/ServicesContext';
import {PRO_PRODUCT_IDS} from '../../services/BillingService';

type SubscriptionPanelProps = {notice: Notice | null};

const PLAN_TITLES: Record<string, string | undefined> = {
  [PRO_PRODUCT_IDS.month]: 'Monthly plan',
  [PRO_PRODUCT_IDS.year]: 'Yearly plan',
};

export function SubscriptionPanel({notice}: SubscriptionPanelProps) {
  const {openSubscriptionManagement} = useServices();
  const {productId} = useEntitlement();

  function manageSubscription() {
    openSubscriptionManagement(productId).catch(() =>
      showToast(
        'error',
        "Couldn't open the store",
        'Look under Subscriptions in your store account.',
      ),
    );
  }

  return (
    <>
      <SectionCard
        title={PLAN_TITLES[productId ?? ''] ?? 'Your plan'}
        accessory={<Badge label="Active" tone="accent" icon="checkmark" />}>
        <AppText color="secondaryText">
          Change or cancel it in your store account. Your deals stay on this
          phone either way.
        </AppText>
      </SectionCard>
      {notice && <NoticeCard notices={[notice]} />}
      <ActionButton label="Manage subscription" onPress={manageSubscription} />
    </>
  );
}
