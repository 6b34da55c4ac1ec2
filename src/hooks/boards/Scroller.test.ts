import {Scroller} from './Scroller';

const followingEnd = () => {
  const scrollTo = jest.fn();
  const scroller = new Scroller('y', scrollTo);
  const resize = height => scroller.props.onContentSizeChange(280, height);
  scroller.props.onLayout({nativeEvent: {layout: {width: 280, height: 500}}});
  resize(600);
  scroller.followEnd();
  return {scroller, resize, offsets: () => scrollTo.mock.calls.flat()};
};

test('the end is followed as the list grows, and not as it shrinks', () => {
  const {resize, offsets} = followingEnd();
  [650, 900, 850].forEach(resize);
  expect(offsets()).toEqual([100, 150, 400]);
});

test.each([
  ['touch', scroller => scroller.props.onTouchStart()],
  ['drag', scroller => scroller.push(0)],
])('a %s ends the following', (_name, interrupt) => {
  const {scroller, resize, offsets} = followingEnd();
  interrupt(scroller);
  resize(900);
  expect(offsets()).toEqual([100]);
});
