import {ActionButton} from './ActionButton';
import {BottomSheet} from './BottomSheet';
import {ButtonRow} from './ButtonRow';

type ConfirmationSheetProps = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
};

/** Asks before an action that cannot be undone. */
export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: ConfirmationSheetProps) {
  return (
    <BottomSheet title={title} message={message} onClose={onCancel}>
      <ButtonRow>
        <ActionButton
          label={cancelLabel}
          variant="secondary"
          onPress={onCancel}
        />
        <ActionButton
          label={confirmLabel}
          variant="destructive"
          onPress={onConfirm}
        />
      </ButtonRow>
    </BottomSheet>
  );
}
