import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {MIN_TOUCH_SIZE} from '../constants/tokens';

type TouchTargetProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
  /** Ignores presses without looking disabled. */
  isBusy?: boolean;
};

/** A button of at least the minimum touch size that dims while pressed. */
export function TouchTarget({
  style,
  isBusy,
  onPress,
  ...pressableProps
}: TouchTargetProps) {
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.45},
});
