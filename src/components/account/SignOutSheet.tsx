import {useAppDispatch} from '../../core/hooks';
import {signOut} from '../../services/session/thunks';
import {ConfirmSheet} from '../ConfirmSheet';

export const SignOutSheet = (props: {isOpen: boolean; onClose(): void}) => {
  const dispatch = useAppDispatch();
  return (
    <ConfirmSheet
      {...props}
      icon="logout"
      title="Sign out?"
      message="Anything you haven’t sent or saved is erased from this phone, and selfie requests won’t reach it."
      confirmLabel="Sign out"
      onConfirm={() => dispatch(signOut())}
    />
  );
};
