import {act, fireEvent, render, screen} from '@testing-library/react-native';
import Button from './Button';
import TapShield from './TapShield';

jest.useFakeTimers();

// Each tap is a label, a height on the screen and the wait before it. They reach
// their buttons even so, as on a phone that has not drawn the shield yet.
test.each([
  [
    'a double tap',
    [
      ['A', 100, 0],
      ['A', 108, 60],
    ],
    'A',
  ],
  [
    'a second tap on what took its place',
    [
      ['A', 100, 0],
      ['B', 100, 300],
    ],
    'A',
  ],
  [
    'quick taps on neighbours',
    [
      ['A', 100, 0],
      ['B', 144, 60],
      ['A', 100, 60],
    ],
    'ABA',
  ],
  [
    'a tap made again after a look',
    [
      ['A', 100, 0],
      ['A', 100, 450],
    ],
    'AA',
  ],
  [
    'a run on a repeatable control',
    [
      ['R', 100, 0],
      ['R', 100, 60],
      ['R', 100, 60],
    ],
    'RRR',
  ],
  [
    'presses with no spot',
    [
      ['A', undefined, 0],
      ['A', undefined, 60],
    ],
    'AA',
  ],
])('what acts after %s', (_, taps, expected) => {
  let acted = '';
  render(
    <TapShield>
      {['A', 'B', 'R'].map(label => (
        <Button
          key={label}
          label={label}
          isRepeatable={label === 'R'}
          onPress={() => (acted += label)}
        />
      ))}
    </TapShield>,
  );
  for (const [label, pageY, waitMs] of taps) {
    act(() => jest.advanceTimersByTime(waitMs));
    fireEvent.press(screen.getByText(label), {
      nativeEvent: {pageX: pageY && 50, pageY},
    });
  }
  expect(acted).toBe(expected);
});
