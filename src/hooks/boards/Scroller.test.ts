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

test.each([
  ['past the end', 300, [416]],
  ['before the start', -100, [84]],
  ['in view', 50, []],
])('a column %s is scrolled to no further than it takes', (_, x, expected) => {
  const offsets = [];
  const scroller = new Scroller('x', offset => offsets.push(offset));
  scroller.props.onLayout({nativeEvent: {layout: {width: 360}}});
  scroller.props.onContentSizeChange(2000, 600);
  scroller.props.onScroll({nativeEvent: {contentOffset: {x: 200}}});
  scroller.reveal({x, width: 260}, {x: 0, width: 360});
  expect(offsets).toEqual(expected);
});
