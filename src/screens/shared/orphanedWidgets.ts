import { formatCount } from '@/domain/formatCount';

/** Returns a sentence to append, with its leading space; empty when `widgetCount` is 0. */
export function describeOrphanedWidgets(widgetCount: number): string {
  return widgetCount > 0 ? ` ${formatCount(widgetCount, 'widget')} will need a new folder.` : '';
}
