/** How many items two sequences share at the start, and then at the end. */
export const sharedEnds = <T>(
  a: ArrayLike<T>,
  b: ArrayLike<T>,
  isSame: (one: T, other: T) => boolean,
) => {
  const most = Math.min(a.length, b.length);
  let head = 0;
  while (head < most && isSame(a[head], b[head])) {
    head += 1;
  }
  let tail = 0;
  while (
    head + tail < most &&
    isSame(a[a.length - 1 - tail], b[b.length - 1 - tail])
  ) {
    tail += 1;
  }
  return {head, tail};
};
