import {render, screen} from '@testing-library/react-native';
import SessionRow from './SessionRow';

test.each([
  [13, '8:00 AM – 10:15 AM'],
  [12, 'Mar 12, 8:00 AM – 10:15 AM'],
])('a session from the %sth to the 13th reads %s', (day, text) => {
  const session = {
    id: 'one',
    phase: 'focus',
    plannedMinutes: 25,
    startedAt: new Date(2027, 2, day, 8).toISOString(),
    endedAt: new Date(2027, 2, 13, 10, 15).toISOString(),
  };
  render(<SessionRow session={session} />);
  expect(screen.getByText(text)).toBeOnTheScreen();
});
