import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {PageScrollView} from '../../components/PageScrollView';
import {TextButton} from '../../components/TextButton';
import {spacingScale} from '../../constants/tokens';
import {useRootNavigation} from '../common/useRootNavigation';
import {useStoreCall} from '../common/useStoreCall';
import {ProFeatureList} from './ProFeatureList';
import {PurchasePanel} from './PurchasePanel';
import {SubscriptionPanel} from './SubscriptionPanel';

type PaywallContentProps = {isSubscriber: boolean; freeAction?: ReactNode};

const MIN_HEIGHT_WITH_FEATURES = 760;

/** The Paywall's body, which the Compare tab also shows to a free user. */
export function PaywallContent({
  isSubscriber,
  freeAction,
}: PaywallContentProps) {
  const navigation = useRootNavigation();
  const storeCall = useStoreCall();
  const {runningCallName} = storeCall;
  const {height, fontScale} = useWindowDimensions();
  // Where both do not fit, the price and its terms come before the features.
  const fitsFeatures = height / fontScale >= MIN_HEIGHT_WITH_FEATURES;
  return (
    <PageScrollView>
      {fitsFeatures && <ProFeatureList />}
      {isSubscriber ? (
        <SubscriptionPanel notice={storeCall.notice} />
      ) : (
        <PurchasePanel storeCall={storeCall} freeAction={freeAction} />
      )}
      <View style={styles.links}>
        <TextButton
          label="Restore"
          variant="label"
          isBusy={runningCallName === 'restore'}
          isDisabled={runningCallName === 'purchase'}
          onPress={storeCall.restorePurchases}
        />
        <TextButton
          label="Terms"
          variant="label"
          onPress={() => navigation.navigate('Legal', {page: 'terms'})}
        />
        <TextButton
          label="Privacy"
          variant="label"
          onPress={() => navigation.navigate('Legal', {page: 'privacy'})}
        />
      </View>
      {!fitsFeatures && <ProFeatureList />}
    </PageScrollView>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacingScale.xl,
    marginVertical: -spacingScale.sm,
  },
});
