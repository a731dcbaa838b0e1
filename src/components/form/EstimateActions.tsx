import {StyleSheet, View} from 'react-native';
import {spacingScale} from '../../constants/tokens';
import {TextButton} from '../TextButton';

type EstimateActionsProps = {
  fieldLabel: string;
  onConfirm: () => void;
  /** Present only while the estimate is outdated. */
  onUpdate?: () => void;
};

export function EstimateActions({
  fieldLabel,
  onConfirm,
  onUpdate,
}: EstimateActionsProps) {
  const fieldName = fieldLabel.toLowerCase();
  return (
    <View style={styles.actions}>
      {onUpdate && (
        <TextButton
          label="Update"
          accessibilityLabel={`Update ${fieldName}`}
          icon="refresh"
          variant="label"
          onPress={onUpdate}
        />
      )}
      <TextButton
        label="Confirm"
        accessibilityLabel={`Confirm ${fieldName}`}
        icon="checkmark"
        variant="label"
        onPress={onConfirm}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacingScale.sm,
    marginVertical: -spacingScale.md,
  },
});
