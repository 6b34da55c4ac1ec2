import {act} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {renderWithStore} from '../../test/renderWithStore';
import {requiredText} from '../utils/textRules';
import ConfirmModal from './ConfirmModal';
import MenuModal from './MenuModal';
import NameModal from './NameModal';

const dialog = {title: 'Garden', actionLabel: 'Go', onClose() {}};

const open = async element => {
  jest.clearAllMocks();
  await renderWithStore(element);
  await act(() => jest.advanceTimersByTimeAsync(500));
  return {
    events: AccessibilityInfo.sendAccessibilityEvent.mock.calls.map(
      ([view, event]) => [event, view.props.children],
    ),
    spoken:
      AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(
        ([text]) => text,
      ),
  };
};

jest.useFakeTimers();

test.each([
  ['menu', <MenuModal {...dialog} actions={[]} />],
  ['question', <ConfirmModal {...dialog} message="Sure?" />],
])("a %s takes a screen reader's focus to its title", async (_, element) => {
  expect(await open(element)).toEqual({
    events: [['focus', 'Garden']],
    spoken: [],
  });
});

test('a dialog with a field leaves the focus there, and speaks its title', async () => {
  expect(
    await open(<NameModal {...dialog} schema={requiredText('Name', 60)} />),
  ).toEqual({events: [], spoken: ['Garden']});
});
