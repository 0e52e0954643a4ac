import type { ReactNode } from 'react';

import type { ReportPreviewProps } from './types';

/** Phones make the PDF themselves, and the share sheet previews it. */
export const ReportPreview: (props: ReportPreviewProps) => ReactNode = () => null;
