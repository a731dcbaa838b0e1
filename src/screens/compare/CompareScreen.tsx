import {useState} from 'react';
import {ActionBar} from '../../components/ActionBar';
import {ActionButton} from '../../components/ActionButton';
import {HeaderButton} from '../../components/HeaderButton';
import {MessageView} from '../../components/MessageView';
import {ScreenLayout} from '../../components/ScreenLayout';
import {TitleHeader} from '../../components/TitleHeader';
import {useEntitlement} from '../../contexts/EntitlementContext';
import {formatCount, formatMoney} from '../../utils/formatters';
import {ReadErrorView} from '../deals/ReadErrorView';
import {PaywallContent} from '../paywall/PaywallContent';
import {describePaywallReason} from '../paywall/paywallReasons';
import {DealChecklist} from '../common/DealChecklist';
import {
  MIN_SELECTED_DEAL_COUNT,
  useDealSelection,
} from '../common/useDealSelection';
import {useRootNavigation} from '../common/useRootNavigation';
import {ComparisonTable} from './ComparisonTable';

export function CompareScreen() {
  const navigation = useRootNavigation();
  const {isPro} = useEntitlement();
  const selection = useDealSelection();
  const {deals, selectedDeals, hasEnoughSelected} = selection;
  const [isChoosing, setIsChoosing] = useState(true);
  // Deleting a compared deal can leave too few.
  if (!isChoosing && !hasEnoughSelected) {
    setIsChoosing(true);
  }

  if (!isPro) {
    const subtitle = describePaywallReason('compare', deals.length);
    return (
      <ScreenLayout
        header={<TitleHeader title="Compare" subtitle={subtitle} />}>
        <PaywallContent isSubscriber={false} />
      </ScreenLayout>
    );
  }

  const header = (
    <TitleHeader title="Compare" subtitle="Your deals, side by side" />
  );

  if (selection.hasReadError) {
    return (
      <ScreenLayout header={header}>
        <ReadErrorView />
      </ScreenLayout>
    );
  }

  if (deals.length < MIN_SELECTED_DEAL_COUNT) {
    return (
      <ScreenLayout header={header}>
        <MessageView
          icon="stats-chart-outline"
          title="Save two deals to compare"
          message="You'll see their returns, debt and assumptions in columns, with the best value in each row highlighted.">
          <ActionButton
            label="New deal"
            icon="add"
            onPress={() => navigation.navigate('DealEditor', {})}
          />
        </MessageView>
      </ScreenLayout>
    );
  }

  if (isChoosing) {
    return (
      <ScreenLayout
        header={header}
        footer={
          <ActionBar>
            <ActionButton
              label="Compare deals"
              isDisabled={!hasEnoughSelected}
              onPress={() => setIsChoosing(false)}
            />
          </ActionBar>
        }>
        <DealChecklist selection={selection} />
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout
      header={
        <TitleHeader
          title="Compare"
          subtitle={`${formatMoney(selectedDeals.length, '')} of ${formatCount(deals.length, 'deal')} · best value highlighted`}
          action={
            <HeaderButton
              label="Choose"
              isProminent
              onPress={() => setIsChoosing(true)}
            />
          }
        />
      }>
      <ComparisonTable deals={selectedDeals} />
    </ScreenLayout>
  );
}
