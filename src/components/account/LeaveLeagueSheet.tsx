import {useAppDispatch} from '../../core/hooks';
import type {League} from '../../services/api';
import {leaveLeague} from '../../services/session/thunks';
import {showToast} from '../../utils/toast';
import {ConfirmSheet} from '../ConfirmSheet';

interface LeaveLeagueSheetProps {
  /** Null closes the sheet. */
  league: League | null;
  onClose(): void;
  onLeft?(): void;
}

const describeConsequences = ({memberCount, role}: League) => {
  if (memberCount === 1) {
    return 'You’re its only member, so the league, its chat and its selfies will be deleted for good.';
  }
  const succession =
    role === 'owner' ? ' The longest-standing member becomes the owner.' : '';
  return `You’ll lose its chat and selfies and need an invite to return. What you shared stays, under “Former member”.${succession}`;
};

export const LeaveLeagueSheet = ({
  league,
  onClose,
  onLeft,
}: LeaveLeagueSheetProps) => {
  const dispatch = useAppDispatch();
  const confirmLeave = async ({id, name}: League) => {
    await dispatch(leaveLeague(id));
    showToast('success', `You left ${name}`);
    onLeft?.();
  };
  return (
    <ConfirmSheet
      isOpen={league !== null}
      icon="exit-run"
      title={`Leave ${league?.name}?`}
      message={league ? describeConsequences(league) : ''}
      confirmLabel="Leave league"
      isDestructive
      onConfirm={() => league && confirmLeave(league)}
      onClose={onClose}
    />
  );
};
