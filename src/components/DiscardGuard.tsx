import {
  StackActions,
  useNavigation,
  useRoute,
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
  const route = useRoute();
  usePreventRemove(hasUnsavedInput, ({data}) => {
    // A link can remove this screen from beneath another, where no sheet shows.
    if (!navigation.isFocused()) {
      navigation.dispatch(StackActions.popTo(route.name, route.params));
    }
    setBlockedAction(data.action);
  });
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
