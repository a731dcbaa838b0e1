import {Fragment, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '../../components/usePalette';
import {spacingScale} from '../../constants/tokens';
import type {ComparisonGroup, ComparisonRow} from '../../utils/comparisonTable';
import type {ComparisonLayout} from './useComparisonLayout';

type ComparisonColumnProps = {
  groups: readonly ComparisonGroup[];
  layout: ComparisonLayout;
  width: number;
  renderGroupTitle?: (title: string) => ReactNode;
  renderCell: (row: ComparisonRow) => ReactNode;
};

/** The rows of the label column or of one deal. */
export function ComparisonColumn({
  groups,
  layout,
  width,
  renderGroupTitle,
  renderCell,
}: ComparisonColumnProps) {
  const palette = usePalette();
  return (
    <View style={{width}}>
      {groups.map(({title, rows}) => (
        <Fragment key={title}>
          <View style={[styles.groupTitle, {height: layout.groupTitleHeight}]}>
            {renderGroupTitle?.(title)}
          </View>
          {rows.map(row => (
            <View
              key={row.label}
              style={[
                styles.row,
                {
                  height: layout.getRowHeight(row),
                  borderColor: palette.divider,
                },
              ]}>
              {renderCell(row)}
            </View>
          ))}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  groupTitle: {justifyContent: 'flex-end', paddingBottom: spacingScale.sm},
  row: {justifyContent: 'center', borderTopWidth: 1},
});
