import {describeAccess} from './describeAccess';

test('the last day of the trial says at what time it ends', () => {
  const endsAt = new Date(2027, 2, 17, 22, 30).getTime();
  expect(describeAccess({status: 'trial', endsAt, daysLeft: 1})).toMatchObject({
    summary: 'Free trial · 1 day left',
    explanation: 'Every feature is yours until Mar 17, 2027 at 10:30 PM.',
  });
});
