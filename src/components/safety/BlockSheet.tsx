import type {Person} from '../../services/api';

interface BlockSheetProps {
  /** Null closes the sheet. */
  person: Person | null;
  onClose(): void;
}

export const BlockSheet = (_props: BlockSheetProps) => null;
