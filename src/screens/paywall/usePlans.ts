import {useEffect, useState} from 'react';
import type {Notice} from '../../components/NoticeCard';
import {useServices} from '../../contexts/ServicesContext';
import type {BillingService, Plan} from '../../services/BillingService';
import {
  describeBillingError,
  STORE_FAILURE_NOTICE,
} from '../common/billingNotices';

type PlansState =
  | {status: 'loading'}
  | {status: 'loaded'; plans: Plan[]}
  | {status: 'failed'; notice: Notice};

const NO_PLANS_NOTICE: Notice = {
  title: 'No plans are available',
  message: 'The store is not offering Perdoor Pro to this account right now.',
};

async function loadPlans(billing: BillingService): Promise<PlansState> {
  try {
    const plans = await billing.getPlans();
    return plans.length > 0
      ? {status: 'loaded', plans}
      : {status: 'failed', notice: NO_PLANS_NOTICE};
  } catch (error) {
    const notice = describeBillingError(error) ?? STORE_FAILURE_NOTICE;
    return {status: 'failed', notice};
  }
}

export function usePlans() {
  const {billing} = useServices();
  const [plansState, setPlansState] = useState<PlansState>({status: 'loading'});
  const isLoading = plansState.status === 'loading';

  useEffect(() => {
    if (isLoading) {
      loadPlans(billing).then(setPlansState);
    }
  }, [billing, isLoading]);

  return {plansState, reloadPlans: () => setPlansState({status: 'loading'})};
}
