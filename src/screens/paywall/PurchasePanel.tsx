import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {ActionButton} from '../../components/ActionButton';
import {AppText} from '../../components/AppText';
import {ButtonRow} from '../../components/ButtonRow';
import {LoadingView} from '../../components/LoadingView';
import {NoticeCard} from '../../components/NoticeCard';
import {SectionCard} from '../../components/SectionCard';
import type {StoreCall} from '../common/useStoreCall';
import {PlanOption} from './PlanOption';
import {usePlans} from './usePlans';

type PurchasePanelProps = {
  storeCall: StoreCall;
  /** A way on without Pro, available whether or not the plans load. */
  freeAction?: ReactNode;
};

export function PurchasePanel({storeCall, freeAction}: PurchasePanelProps) {
  const {plansState, reloadPlans} = usePlans();
  const [selectedProductId, setSelectedProductId] = useState<string>();
  const {notice, runningCallName, purchasePlan} = storeCall;

  function retryLoading() {
    storeCall.clearNotice();
    reloadPlans();
  }

  if (plansState.status === 'loading') {
    return (
      <>
        <SectionCard>
          <LoadingView label="Loading plans" />
        </SectionCard>
        {notice && <NoticeCard notices={[notice]} />}
        {freeAction}
      </>
    );
  }

  if (plansState.status === 'failed') {
    return (
      <>
        <NoticeCard notices={[notice ?? plansState.notice]} />
        <ActionButton label="Retry" icon="refresh" onPress={retryLoading} />
        {freeAction}
      </>
    );
  }

  const {plans} = plansState;
  const selectedPlan =
    plans.find(plan => plan.productId === selectedProductId) ?? plans[0];
  return (
    <>
      <View role="radiogroup" aria-label="Plan">
        <ButtonRow>
          {plans.map(plan => (
            <PlanOption
              key={plan.productId}
              plan={plan}
              isSelected={plan === selectedPlan}
              onSelect={() => setSelectedProductId(plan.productId)}
            />
          ))}
        </ButtonRow>
      </View>
      {notice && <NoticeCard notices={[notice]} />}
      <ActionButton
        label="Purchase"
        isBusy={runningCallName === 'purchase'}
        isDisabled={runningCallName === 'restore'}
        onPress={() => purchasePlan(selectedPlan.productId)}
      />
      {freeAction}
      <AppText variant="caption" color="secondaryText" align="center">
        Renews at {selectedPlan.price} a {selectedPlan.period} until you cancel
        in your store account. The calculator stays free without Pro.
      </AppText>
    </>
  );
}
