import {
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {SearchField} from '../../components/SearchField';
import {spacingScale} from '../../constants/tokens';
import type {Deal} from '../../domain/deal';
import {
  MAX_UNSEARCHED_DEAL_COUNT,
  searchDeals,
  sortDeals,
  type DealSortOrder,
} from '../../domain/dealSearch';
import {formatUpdatedDate} from '../../utils/dealSummary';
import {DeleteDealSheet} from '../common/DeleteDealSheet';
import {NoMatchView} from '../common/NoMatchView';
import {useDealDuplication} from '../common/useDealDuplication';
import {useRootNavigation} from '../common/useRootNavigation';
import {DealNotices} from './DealNotices';
import {DealRow} from './DealRow';
import {SortControl} from './SortControl';
import {useCurrentDay} from './useCurrentDay';

type DealListProps = {deals: readonly Deal[]};

export function DealList({deals}: DealListProps) {
  const navigation = useRootNavigation();
  const duplicateDeal = useDealDuplication();
  const currentDay = useCurrentDay();
  const listRef = useRef<FlatList<Deal>>(null);
  const [query, setQuery] = useState('');
  const [sortOrder, setSortOrder] = useState<DealSortOrder>('updated');
  const [dealToDelete, setDealToDelete] = useState<Deal | null>(null);

  const isSearchable = deals.length > MAX_UNSEARCHED_DEAL_COUNT;
  // A query that outlived its field would hide deals when the list grows again.
  if (!isSearchable && query !== '') {
    setQuery('');
  }
  // Deferred, so that the field shows a keystroke before the rows are replaced.
  const appliedQuery = useDeferredValue(query);
  const appliedOrder = isSearchable ? sortOrder : 'updated';
  const sortedDeals = useMemo(
    () => sortDeals(deals, appliedOrder),
    [deals, appliedOrder],
  );
  const listedDeals = useMemo(
    () => searchDeals(sortedDeals, appliedQuery),
    [sortedDeals, appliedQuery],
  );

  const openDeal = useCallback(
    (dealId: string) => navigation.navigate('Results', {dealId}),
    [navigation],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [appliedQuery, appliedOrder]);

  return (
    <>
      {isSearchable && (
        <View style={styles.controls}>
          <SearchField query={query} onChange={setQuery} />
          <SortControl order={sortOrder} onChange={setSortOrder} />
        </View>
      )}
      {listedDeals.length === 0 ? (
        <NoMatchView query={appliedQuery} />
      ) : (
        <FlatList
          ref={listRef}
          data={listedDeals}
          // A swipeable is slow to mount, so a search or sort reuses the rows.
          keyExtractor={(_deal, index) => String(index)}
          initialNumToRender={6}
          maxToRenderPerBatch={6}
          windowSize={5}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.list,
            !isSearchable && styles.topMargin,
          ]}
          ListHeaderComponent={DealNotices}
          ListFooterComponent={
            <AppText variant="caption" color="secondaryText" align="center">
              Swipe left to delete. Press and hold to duplicate.
            </AppText>
          }
          renderItem={({item: deal}) => (
            <DealRow
              deal={deal}
              updatedDate={formatUpdatedDate(deal.updatedAt, currentDay)}
              onOpen={openDeal}
              onDuplicate={duplicateDeal}
              onDelete={setDealToDelete}
            />
          )}
        />
      )}
      {dealToDelete && (
        <DeleteDealSheet
          deal={dealToDelete}
          onClose={() => setDealToDelete(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.md,
  },
  list: {paddingHorizontal: spacingScale.lg, paddingBottom: spacingScale.lg},
  topMargin: {paddingTop: spacingScale.lg},
});
