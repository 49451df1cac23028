export type RowActionName = 'moveToTop' | 'moveUp' | 'moveDown' | 'remove';

export interface RowAction {
  name: RowActionName;
  label: string;
  icon: string;
}

const UPWARD_ACTIONS: RowAction[] = [
  { name: 'moveToTop', label: 'Move to top', icon: 'arrow-collapse-up' },
  { name: 'moveUp', label: 'Move up', icon: 'arrow-up' },
];
const MOVE_DOWN_ACTION: RowAction = { name: 'moveDown', label: 'Move down', icon: 'arrow-down' };
const REMOVE_ACTION: RowAction = { name: 'remove', label: 'Remove', icon: 'trash-can-outline' };

/** Lists what a row offers, in its sheet and as accessibility actions. */
export function getRowActions(isFirst: boolean, isLast: boolean): RowAction[] {
  return [...(isFirst ? [] : UPWARD_ACTIONS), ...(isLast ? [] : [MOVE_DOWN_ACTION]), REMOVE_ACTION];
}
