import {StyleSheet, View} from 'react-native';
import {ActionButton} from '../../components/ActionButton';
import {HeaderButton} from '../../components/HeaderButton';
import {LoadingView} from '../../components/LoadingView';
import {MessageView} from '../../components/MessageView';
import {ScreenLayout} from '../../components/ScreenLayout';
import {TitleHeader} from '../../components/TitleHeader';
import {spacingScale} from '../../constants/tokens';
import {useDeals} from '../../contexts/DealsContext';
import {useEntitlement} from '../../contexts/EntitlementContext';
import {useIsAppReady} from '../../contexts/useIsAppReady';
import {countFreeSlots, FREE_DEAL_LIMIT} from '../../domain/dealLimit';
import {formatCount} from '../../utils/formatters';
import {useFileImport} from '../common/useFileImport';
import {usePaywall} from '../common/usePaywall';
import {useRootNavigation} from '../common/useRootNavigation';
import {DealList} from './DealList';
import {DealNotices} from './DealNotices';
import {ReadErrorView} from './ReadErrorView';

function describeDealCount(dealCount: number, isPro: boolean): string {
  return isPro || dealCount > FREE_DEAL_LIMIT
    ? `${formatCount(dealCount, 'deal')} saved`
    : `${dealCount} of ${FREE_DEAL_LIMIT} free deals saved`;
}

export function DealsScreen() {
  const navigation = useRootNavigation();
  const isAppReady = useIsAppReady();
  const {status, deals} = useDeals();
  const {isPro} = useEntitlement();
  const {pickFile} = useFileImport();
  const openPaywall = usePaywall();
  const isLoaded = isAppReady && status === 'ready';

  function runBelowLimit(action: () => void) {
    if (countFreeSlots(deals.length, isPro) > 0) {
      action();
    } else {
      openPaywall('addDeal', action);
    }
  }

  const startImport = () => runBelowLimit(pickFile);
  const newDealButton = (
    <ActionButton
      label="New deal"
      icon="add"
      onPress={() => runBelowLimit(() => navigation.navigate('DealEditor', {}))}
    />
  );

  function renderBody() {
    if (!isAppReady || status === 'loading') {
      return <LoadingView label="Loading your deals" />;
    }
    if (status === 'readError') {
      return <ReadErrorView />;
    }
    if (deals.length === 0) {
      return (
        <MessageView
          banner={<DealNotices />}
          title="No deals yet"
          message="Enter a price, unit count and rent to see the returns. No account needed.">
          {newDealButton}
          <ActionButton
            label="Import"
            icon="download-outline"
            variant="secondary"
            onPress={startImport}
          />
        </MessageView>
      );
    }
    return (
      <>
        <DealList deals={deals} />
        <View style={styles.footer}>{newDealButton}</View>
      </>
    );
  }

  return (
    <ScreenLayout
      header={
        <TitleHeader
          title="Deals"
          subtitle={
            isLoaded
              ? describeDealCount(deals.length, isPro)
              : 'Stored on this phone'
          }
          action={
            isLoaded &&
            deals.length > 0 && (
              <HeaderButton
                label="Import"
                icon="download-outline"
                isProminent
                onPress={startImport}
              />
            )
          }
        />
      }>
      {renderBody()}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.md,
  },
});
