import type {AccessibilityActionEvent} from 'react-native';

/** Props that let a control be deleted without a gesture: a screen reader's action. */
export const deleteAction = (onDelete: () => unknown): object => ({
  accessibilityActions: [{name: 'delete', label: 'Delete'}],
  onAccessibilityAction: ({nativeEvent}: AccessibilityActionEvent) =>
    nativeEvent.actionName === 'delete' && onDelete(),
});
