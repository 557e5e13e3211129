import {useBlocking} from '../../hooks/useBlocking';
import type {Person} from '../../services/api';
import {formatName} from '../../utils/text';
import {ConfirmSheet} from '../ConfirmSheet';

interface BlockSheetProps {
  /** Null closes the sheet. */
  person: Person | null;
  onClose(): void;
}

export const BlockSheet = ({person, onClose}: BlockSheetProps) => {
  const {blockPerson} = useBlocking();
  return (
    <ConfirmSheet
      isOpen={person !== null}
      icon="cancel"
      title={`Block ${formatName(person ?? undefined)}?`}
      message="You won’t see their messages, comments or selfies, and neither of you can ask the other for a selfie. They won’t be told."
      confirmLabel="Block"
      isDestructive
      onConfirm={() => person && blockPerson(person)}
      onClose={onClose}
    />
  );
};
