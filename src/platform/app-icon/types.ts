import type { IconVariant } from '@/lib/theme/looks';

export interface AppIcon {
  show(variant: IconVariant): Promise<void>;
}
