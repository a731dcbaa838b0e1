import {useState} from 'react';
import type {Notice} from '../../components/NoticeCard';
import {
  useEntitlement,
  useEntitlementActions,
} from '../../contexts/EntitlementContext';
import {useServices} from '../../contexts/ServicesContext';
import type {Entitlement} from '../../domain/entitlement';
import {showToast} from '../../components/ToastHost';
import {useAnnouncement} from '../../components/useAnnouncement';
import {
  describeBillingError,
  NOTHING_TO_RESTORE_NOTICE,
  STORE_FAILURE_NOTICE,
} from './billingNotices';
import {useExclusiveTask} from './useExclusiveTask';

type StoreCallName = 'purchase' | 'restore';

/** Purchase and restore, one at a time, with the notice that explains a failure. */
export function useStoreCall() {
  const {haptics} = useServices();
  const {purchase, restore} = useEntitlementActions();
  const {isRunning, runTask} = useExclusiveTask();
  const [lastCallName, setLastCallName] = useState<StoreCallName | null>(null);
  const [notice, setNotice] = useState<Notice | null>(null);
  useAnnouncement(notice && `${notice.title}. ${notice.message}`);

  // A notice is obsolete once Pro starts, also through another screen.
  const {isPro} = useEntitlement();
  const [wasPro, setWasPro] = useState(isPro);
  if (isPro !== wasPro) {
    setWasPro(isPro);
    if (isPro) {
      setNotice(null);
    }
  }

  function callStore(
    callName: StoreCallName,
    getEntitlement: () => Promise<Entitlement>,
    noticeWithoutPro: Notice,
  ) {
    runTask(async () => {
      setLastCallName(callName);
      setNotice(null);
      try {
        if ((await getEntitlement()).isPro) {
          haptics.playFeedback('purchase');
          showToast('success', 'Perdoor Pro is active');
        } else {
          setNotice(noticeWithoutPro);
        }
      } catch (error) {
        setNotice(describeBillingError(error));
      }
    });
  }

  return {
    runningCallName: isRunning ? lastCallName : null,
    notice,
    clearNotice: () => setNotice(null),
    purchasePlan: (productId: string) =>
      callStore('purchase', () => purchase(productId), STORE_FAILURE_NOTICE),
    restorePurchases: () =>
      callStore('restore', restore, NOTHING_TO_RESTORE_NOTICE),
  };
}

export type StoreCall = ReturnType<typeof useStoreCall>;
