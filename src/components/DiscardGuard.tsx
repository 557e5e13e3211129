import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState} from 'react';
import {ConfirmSheet} from './ConfirmSheet';

/** Asks before the screen is left while it holds unsaved input. */
export const DiscardGuard = ({hasUnsavedInput}: {hasUnsavedInput: boolean}) => {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasUnsavedInput, ({data}) => setBlockedAction(data.action));
  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      icon="pencil-off-outline"
      title="Discard your changes?"
      message="What you entered here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
};
