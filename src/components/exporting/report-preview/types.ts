import type { Report } from '@/transfer/report';

export interface ReportPreviewProps {
  report: Report;
  onClose(): void;
}
