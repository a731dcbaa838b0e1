import {useMemo} from 'react';
import {ScrollView, StyleSheet, View, type FlatList} from 'react-native';
import Animated, {
  scrollTo,
  useAnimatedRef,
  useAnimatedScrollHandler,
} from 'react-native-reanimated';
import {AppText} from '../../components/AppText';
import {Divider} from '../../components/Divider';
import {ScrollHint} from '../../components/ScrollHint';
import {SectionCard} from '../../components/SectionCard';
import {SectionTitle} from '../../components/SectionTitle';
import {TouchTarget} from '../../components/TouchTarget';
import {spacingScale} from '../../constants/tokens';
import {useSettings} from '../../contexts/SettingsContext';
import type {Deal} from '../../domain/deal';
import {buildComparisonTable} from '../../utils/comparisonTable';
import {useRootNavigation} from '../common/useRootNavigation';
import {ComparisonColumn} from './ComparisonColumn';
import {ComparisonValue} from './ComparisonValue';
import {CELL_PADDING, useComparisonLayout} from './useComparisonLayout';

type ComparisonTableProps = {deals: readonly Deal[]};

/** The names stay at the top and the labels at the left. Columns are virtualized. */
export function ComparisonTable({deals}: ComparisonTableProps) {
  const navigation = useRootNavigation();
  const {currencySymbol} = useSettings();
  const groups = useMemo(
    () => buildComparisonTable(deals, currencySymbol),
    [deals, currencySymbol],
  );
  const layout = useComparisonLayout(groups, deals.length);
  const {labelWidth, columnWidth} = layout;

  const nameListRef = useAnimatedRef<FlatList<Deal>>();
  const syncNameList = useAnimatedScrollHandler(event => {
    scrollTo(nameListRef, event.contentOffset.x, 0, false);
  });

  const columnListProps = {
    horizontal: true,
    data: deals,
    keyExtractor: (deal: Deal) => deal.id,
    initialNumToRender: 4,
    maxToRenderPerBatch: 2,
    windowSize: 3,
    getItemLayout: (_deals: unknown, index: number) => ({
      index,
      length: columnWidth,
      offset: columnWidth * index,
    }),
  };

  return (
    <SectionCard style={styles.card}>
      <View style={styles.row}>
        <View style={[styles.corner, {width: labelWidth}]}>
          {layout.isScrollable && <ScrollHint />}
        </View>
        <Animated.FlatList
          {...columnListProps}
          ref={nameListRef}
          scrollEnabled={false}
          showsHorizontalScrollIndicator={false}
          renderItem={({item: deal}) => (
            <TouchTarget
              accessibilityHint="Opens the results"
              onPress={() => navigation.navigate('Results', {dealId: deal.id})}
              style={[styles.name, {width: columnWidth}]}>
              <AppText
                variant="table"
                weight="semiBold"
                align="right"
                numberOfLines={3}>
                {deal.name}
              </AppText>
            </TouchTarget>
          )}
        />
      </View>
      <Divider />
      <ScrollView contentContainerStyle={styles.row}>
        <ComparisonColumn
          groups={groups}
          layout={layout}
          width={labelWidth}
          renderGroupTitle={title => <SectionTitle>{title}</SectionTitle>}
          renderCell={row => (
            <AppText aria-hidden variant="table" color="secondaryText">
              {row.label}
            </AppText>
          )}
        />
        <Animated.FlatList
          {...columnListProps}
          bounces={false}
          onScroll={syncNameList}
          renderItem={({item: deal, index}) => (
            <ComparisonColumn
              groups={groups}
              layout={layout}
              width={columnWidth}
              renderCell={row => (
                <ComparisonValue
                  cell={row.cells[index]}
                  description={`${deal.name}, ${row.label}`}
                />
              )}
            />
          )}
        />
      </ScrollView>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    gap: 0,
    margin: spacingScale.lg,
    paddingVertical: 0,
    paddingRight: spacingScale.sm,
  },
  row: {flexDirection: 'row'},
  corner: {justifyContent: 'center'},
  name: {
    minHeight: 56,
    paddingHorizontal: CELL_PADDING,
    paddingVertical: spacingScale.sm,
  },
});
