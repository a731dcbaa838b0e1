import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState} from 'react';
import {ConfirmationSheet} from '../../components/ConfirmationSheet';

type DiscardGuardProps = {
  hasUnsavedChanges: boolean;
  /** Called when the screen closes although it has unsaved changes. */
  onLeave?: () => void;
};

/** Asks before Cancel, the back swipe or the back button drops typed input. */
export function DiscardGuard({hasUnsavedChanges, onLeave}: DiscardGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  function leaveScreen(action: NavigationAction) {
    setBlockedAction(null);
    onLeave?.();
    navigation.dispatch(action);
  }

  usePreventRemove(hasUnsavedChanges, ({data: {action}}) => {
    // Only a successful save resets the stack: see useDealSaving.
    if (action.type === 'RESET') {
      leaveScreen(action);
    } else {
      setBlockedAction(action);
    }
  });

  return (
    blockedAction && (
      <ConfirmationSheet
        title="Discard your changes?"
        message="What you entered here has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => leaveScreen(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
}
