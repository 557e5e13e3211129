import type {Person, ReportTargetType} from '../../services/api';

export interface ReportTarget {
  leagueId: string;
  targetType: ReportTargetType;
  targetId: string;
  /** The reported member, or the author of the reported item. */
  author: Person;
}

interface ReportSheetProps {
  /** Null closes the sheet. */
  target: ReportTarget | null;
  onClose(): void;
  onReported?(): void;
}

export const ReportSheet = (_props: ReportSheetProps) => null;
