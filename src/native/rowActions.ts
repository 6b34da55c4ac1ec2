import type {AccessibilityActionEvent} from 'react-native';

const LABELS = {edit: 'Edit', delete: 'Delete'};

type ActionName = keyof typeof LABELS;

export type RowActions = Partial<Record<ActionName, () => unknown>>;

/** Props that stand in for a row's swipe or long press: a screen reader's actions. */
export const rowActions = (actions: RowActions): object => ({
  accessibilityActions: (Object.keys(actions) as ActionName[]).map(name => ({
    name,
    label: LABELS[name],
  })),
  onAccessibilityAction: ({nativeEvent}: AccessibilityActionEvent) =>
    actions[nativeEvent.actionName as ActionName]?.(),
});
