import {memo, useEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {Pressable} from 'react-native-gesture-handler';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {usePalette} from '../../components/usePalette';
import {cornerRadius, spacingScale} from '../../constants/tokens';
import {useSettings} from '../../contexts/SettingsContext';
import type {Deal} from '../../domain/deal';
import {describeStanding} from '../common/TargetBadge';
import {DealRowContent, summarizeDeal} from './DealRowContent';
import {DeleteAction} from './DeleteAction';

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
 * The pressable is gesture-handler's: inside the swipeable's gesture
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
  // The list reuses this row for another deal, which must not inherit an open swipe.
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isOpenRef = useRef(false);
  useEffect(() => {
    if (isOpenRef.current) {
      swipeableRef.current?.close();
    }
  }, [deal.id]);

  const summary = summarizeDeal(deal, useSettings());
  const spokenSummary = [
    summary.name,
    `levered IRR ${summary.nullIrrCause ?? summary.irr}`,
    describeStanding(summary.standing),
    summary.facts,
    updatedDate,
  ].join(', ');

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      onSwipeableWillOpen={() => (isOpenRef.current = true)}
      onSwipeableWillClose={() => (isOpenRef.current = false)}
      overshootRight={false}
      containerStyle={styles.swipeable}
      renderRightActions={(progress, _translation, swipeable) => (
        <DeleteAction
          progress={progress}
          onPress={() => {
            swipeable.close();
            onDelete(deal);
          }}
        />
      )}>
      <Pressable
        role="button"
        // This pressable does not translate aria-label on a phone.
        accessibilityLabel={spokenSummary}
        // TalkBack presses at (0, 0), which is outside without a hitSlop.
        hitSlop={1}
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
});
