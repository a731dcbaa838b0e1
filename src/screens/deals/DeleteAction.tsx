import {StyleSheet} from 'react-native';
import {Pressable} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {usePalette} from '../../components/usePalette';
import {cornerRadius, spacingScale} from '../../constants/tokens';

type DeleteActionProps = {
  /** 0 while the row is closed, 1 when it is open. */
  progress: SharedValue<number>;
  onPress: () => void;
};

/** Revealed by a swipe. Screen readers use the row's own Delete action. */
export function DeleteAction({progress, onPress}: DeleteActionProps) {
  const palette = usePalette();
  const fadeStyle = useAnimatedStyle(() => ({opacity: progress.get()}));
  return (
    <Animated.View aria-hidden style={[styles.container, fadeStyle]}>
      <Pressable
        accessible={false}
        onPress={onPress}
        style={({pressed}) => [
          styles.button,
          {backgroundColor: palette.loss, opacity: pressed ? 0.6 : 1},
        ]}>
        <Icon name="trash-outline" color="onAccent" size={22} />
        <AppText variant="label" weight="semiBold" color="onAccent">
          Delete
        </AppText>
      </Pressable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {paddingLeft: spacingScale.sm},
  button: {
    flex: 1,
    minWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.xs,
    paddingHorizontal: spacingScale.md,
    borderRadius: cornerRadius.card,
  },
});
