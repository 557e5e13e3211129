import type {League} from '../../services/api';

interface ChatAlertSheetProps {
  /** Null closes the sheet. */
  league: League | null;
  onClose(): void;
}

export const ChatAlertSheet = (_props: ChatAlertSheetProps) => null;
