import {ActivityIndicator, StyleSheet} from 'react-native';
import {COMPACT_TEXT_MAX_SCALE, cornerRadius} from '../constants/tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {TouchTarget} from './TouchTarget';
import {usePalette} from './usePalette';

type HeaderButtonProps = {
  label: string;
  onPress: () => void;
  /** Replaces the visible label. */
  icon?: IconName;
  /** Fills an icon's background, or colours a label as the main action. */
  isProminent?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
};

export function HeaderButton({
  label,
  onPress,
  icon,
  isProminent = false,
  isDisabled = false,
  isBusy = false,
}: HeaderButtonProps) {
  const palette = usePalette();
  const hasFill = isProminent && icon !== undefined;

  function renderContent() {
    if (isBusy) {
      return (
        <ActivityIndicator aria-label="Working" color={palette.headerAction} />
      );
    }
    if (icon) {
      return <Icon name={icon} color="headerText" size={24} />;
    }
    return (
      <AppText
        variant="heading"
        maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}
        weight={isProminent ? 'semiBold' : 'regular'}
        color={isProminent ? 'headerAction' : 'headerText'}>
        {label}
      </AppText>
    );
  }

  return (
    <TouchTarget
      aria-label={label}
      isBusy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        hasFill && {backgroundColor: palette.headerControl},
      ]}>
      {renderContent()}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', borderRadius: cornerRadius.pill},
});
