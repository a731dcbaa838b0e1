import {useMemo, useState, type ReactElement} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {SearchField} from '../../components/SearchField';
import {TextButton} from '../../components/TextButton';
import {COMPACT_TEXT_MAX_SCALE, spacingScale} from '../../constants/tokens';
import {MAX_UNSEARCHED_DEAL_COUNT, searchDeals} from '../../domain/dealSearch';
import {formatCount} from '../../utils/formatters';
import {DealChecklistRow} from './DealChecklistRow';
import {NoMatchView} from './NoMatchView';
import {MIN_SELECTED_DEAL_COUNT, type DealSelection} from './useDealSelection';

type DealChecklistProps = {selection: DealSelection; footer?: ReactElement};

export function DealChecklist({selection, footer}: DealChecklistProps) {
  const {deals, selectedIds, selectedDeals, setSelectedIds} = selection;
  const [query, setQuery] = useState('');
  const isSearchable = deals.length > MAX_UNSEARCHED_DEAL_COUNT;
  const listedDeals = useMemo(
    () => (isSearchable ? searchDeals(deals, query) : deals),
    [deals, isSearchable, query],
  );
  const areAllSelected = listedDeals.every(deal => selectedIds.has(deal.id));

  function toggleListedDeals() {
    const nextIds = new Set(selectedIds);
    for (const {id} of listedDeals) {
      if (areAllSelected) {
        nextIds.delete(id);
      } else {
        nextIds.add(id);
      }
    }
    setSelectedIds(nextIds);
  }

  return (
    <>
      <View style={[styles.controls, isSearchable && styles.searchControls]}>
        {isSearchable && <SearchField query={query} onChange={setQuery} />}
        <View style={styles.countRow}>
          <AppText
            variant="label"
            color="secondaryText"
            maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}
            style={styles.count}>
            {selection.hasEnoughSelected
              ? `${formatCount(selectedDeals.length, 'deal')} chosen`
              : `Choose at least ${MIN_SELECTED_DEAL_COUNT} deals`}
          </AppText>
          {listedDeals.length > 0 && (
            <TextButton
              label={areAllSelected ? 'Clear' : 'Select all'}
              onPress={toggleListedDeals}
            />
          )}
        </View>
      </View>
      {listedDeals.length === 0 ? (
        <NoMatchView query={query} />
      ) : (
        <FlatList
          data={listedDeals}
          extraData={selectedIds}
          keyExtractor={deal => deal.id}
          windowSize={7}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
          ListFooterComponent={footer}
          ListFooterComponentStyle={styles.footer}
          renderItem={({item: deal, index}) => (
            <DealChecklistRow
              deal={deal}
              isChecked={selectedIds.has(deal.id)}
              isFirst={index === 0}
              isLast={index === listedDeals.length - 1}
              onToggle={selection.toggleDeal}
            />
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {paddingHorizontal: spacingScale.lg},
  searchControls: {paddingTop: spacingScale.lg},
  countRow: {flexDirection: 'row', alignItems: 'center', gap: spacingScale.sm},
  count: {flex: 1},
  list: {paddingHorizontal: spacingScale.lg, paddingBottom: spacingScale.lg},
  footer: {marginTop: spacingScale.md},
});
