import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {Pressable} from 'react-native-gesture-handler';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {usePalette} from '../../components/usePalette';
import {cornerRadius, spacingScale} from '../../constants/tokens';
import {useSettings} from '../../contexts/SettingsContext';
import type {Deal} from '../../domain/deal';
import {describeStanding} from '../shared/TargetBadge';
import {DealRowContent, summarizeDeal} from './DealRowContent';

type DealRowProps = {
  deal: Deal;
  updatedDate: string;
  onOpen: (dealId: string) => void;
  onDuplicate: (dealId: string) => void;
  onDelete: (deal: Deal) => void;
};

const ACCESSIBILITY_ACTIONS = [
  {name: 'duplicate', label: 'Duplicate'},
  {name: 'delete', label: 'Delete'},
];

/**
 * Both pressables are gesture-handler's: inside the swipeable's gesture
 * detector, React Native's also fires `onPress` after a long press.
 */
export const DealRow = memo(function DealRow({
  deal,
  updatedDate,
  onOpen,
  onDuplicate,
  onDelete,
}: DealRowProps) {
  const palette = usePalette();
  const summary = summarizeDeal(deal, useSettings());
  const spokenSummary = [
    summary.name,
    `levered IRR ${summary.nullIrrCause ?? summary.irr}`,
    describeStanding(summary.standing),
    summary.facts,
    updatedDate,
  ].join(', ');

  function renderDeleteAction(swipeable: SwipeableMethods) {
    return (
      <Pressable
        // Screen readers use the row's own Delete action.
        aria-hidden
        accessible={false}
        onPress={() => {
          swipeable.close();
          onDelete(deal);
        }}
        style={({pressed}) => [
          styles.deleteAction,
          {backgroundColor: palette.loss, opacity: pressed ? 0.6 : 1},
        ]}>
        <Icon name="trash-outline" color="onAccent" size={22} />
        <AppText variant="label" weight="semiBold" color="onAccent">
          Delete
        </AppText>
      </Pressable>
    );
  }

  return (
    <ReanimatedSwipeable
      overshootRight={false}
      containerStyle={styles.swipeable}
      renderRightActions={(_progress, _translation, swipeable) =>
        renderDeleteAction(swipeable)
      }>
      <Pressable
        role="button"
        aria-label={spokenSummary}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({nativeEvent: {actionName}}) => {
          if (actionName === 'delete') {
            onDelete(deal);
          } else if (actionName === 'duplicate') {
            onDuplicate(deal.id);
          }
        }}
        onPress={() => onOpen(deal.id)}
        onLongPress={() => onDuplicate(deal.id)}
        style={({pressed}) => [
          styles.card,
          {
            backgroundColor: pressed ? palette.page : palette.card,
            borderColor: palette.divider,
          },
        ]}>
        <DealRowContent {...summary} updatedDate={updatedDate} />
      </Pressable>
    </ReanimatedSwipeable>
  );
});

const styles = StyleSheet.create({
  swipeable: {overflow: 'visible', marginBottom: spacingScale.md},
  card: {
    gap: spacingScale.md,
    padding: spacingScale.lg,
    borderRadius: cornerRadius.card,
    borderWidth: 1,
  },
  deleteAction: {
    minWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.xs,
    marginLeft: spacingScale.sm,
    paddingHorizontal: spacingScale.md,
    borderRadius: cornerRadius.card,
  },
});
