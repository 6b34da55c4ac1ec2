import {render, screen} from '@testing-library/react-native';
import TextField from './TextField';
import Typography from './Typography';

test('large text stops at twice the size, and sooner in a bar', () => {
  render(
    <>
      <Typography>Body</Typography>
      <Typography variant="title">Title</Typography>
      <Typography variant="tab">Tab</Typography>
      <TextField label="Field" />
    </>,
  );
  const views = [
    ...screen.getAllByText(/^(Body|Title|Tab)$/),
    screen.getByLabelText('Field'),
  ];
  expect(views.map(view => view.props.maxFontSizeMultiplier)).toEqual([
    2, 1.5, 1.1, 2,
  ]);
});
