import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {BottomSheet} from '../../components/BottomSheet';
import {Icon} from '../../components/Icon';
import {TextButton} from '../../components/TextButton';
import {TouchTarget} from '../../components/TouchTarget';
import type {DealSortOrder} from '../../domain/dealSearch';

type SortControlProps = {
  order: DealSortOrder;
  onChange: (order: DealSortOrder) => void;
};

const SORT_LABELS: Record<DealSortOrder, {short: string; full: string}> = {
  updated: {short: 'Recent', full: 'Last updated'},
  irr: {short: 'IRR', full: 'Highest IRR'},
  price: {short: 'Price', full: 'Highest price'},
  name: {short: 'Name', full: 'Name, A to Z'},
};

const SORT_ORDERS = Object.keys(SORT_LABELS) as DealSortOrder[];

export function SortControl({order, onChange}: SortControlProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <TextButton
        label={SORT_LABELS[order].short}
        accessibilityLabel={`Sort: ${SORT_LABELS[order].full}`}
        icon="swap-vertical"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title="Sort by" onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label="Sort by">
            {SORT_ORDERS.map(option => (
              <TouchTarget
                key={option}
                role="radio"
                aria-checked={option === order}
                onPress={() => {
                  setIsOpen(false);
                  onChange(option);
                }}
                style={styles.option}>
                <AppText
                  variant="heading"
                  weight={option === order ? 'semiBold' : 'regular'}>
                  {SORT_LABELS[option].full}
                </AppText>
                {option === order && <Icon name="checkmark" color="accent" />}
              </TouchTarget>
            ))}
          </View>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
