import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {NoticeCard, type Notice} from '../../components/NoticeCard';
import {TextButton} from '../../components/TextButton';
import {spacingScale} from '../../constants/tokens';
import {useDeals} from '../../contexts/DealsContext';
import {useDrafts} from '../../contexts/DraftsContext';
import {useEntitlement} from '../../contexts/EntitlementContext';
import {canSaveEdit, FREE_DEAL_LIMIT} from '../../domain/dealLimit';
import {formatCount} from '../../utils/formatters';
import {usePaywall} from '../common/usePaywall';
import {DraftOffer} from './DraftOffer';

const CORRUPT_VALUE_NOTICE: Notice = {
  title: 'Your saved deals were damaged',
  message:
    'Perdoor could not read them, and has kept a copy of the damaged data. Import a deal file to bring them back.',
};

const OVER_LIMIT_NOTICE: Notice = {
  title: 'Over the free limit',
  message: `You can read, export and delete every deal. To save a change, keep ${FREE_DEAL_LIMIT} or fewer.`,
};

function describeUnreadableRecords(recordCount: number): Notice {
  return {
    title: `${formatCount(recordCount, 'deal')} couldn't be opened`,
    message:
      'The data is damaged, or comes from a newer version of Perdoor. It is kept untouched, and an update may open it.',
  };
}

/** Unsaved input, storage problems and the free limit, above the list. */
export function DealNotices() {
  const {deals, unreadableRecordCount, wasCorruptValueBackedUp} = useDeals();
  const {isPro} = useEntitlement();
  const drafts = useDrafts();
  const openPaywall = usePaywall();

  const cards = Children.toArray([
    drafts.map(draft => <DraftOffer key={draft.id} draft={draft} />),
    wasCorruptValueBackedUp && (
      <NoticeCard key="corrupt" tone="loss" notices={[CORRUPT_VALUE_NOTICE]} />
    ),
    unreadableRecordCount > 0 && (
      <NoticeCard
        key="unreadable"
        notices={[describeUnreadableRecords(unreadableRecordCount)]}
      />
    ),
    !canSaveEdit(deals.length, isPro) && (
      <NoticeCard key="limit" notices={[OVER_LIMIT_NOTICE]}>
        <TextButton
          label="Unlock Pro"
          onPress={() => openPaywall('saveDeal')}
        />
      </NoticeCard>
    ),
  ]);

  return cards.length > 0 && <View style={styles.cards}>{cards}</View>;
}

const styles = StyleSheet.create({
  cards: {gap: spacingScale.md, marginBottom: spacingScale.md},
});
