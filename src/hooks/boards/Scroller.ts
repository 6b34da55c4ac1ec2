import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
} from 'react-native';
import type {Frame} from '../../utils/cardDrop';

const REVEAL_MARGIN = 16;

export type Axis = 'x' | 'y';

/** One scrolling axis that a drag can push along. Give its view `props`. */
export class Scroller {
  private offset = 0;
  private content = 0;
  private viewport = 0;
  private isFollowingEnd = false;

  constructor(
    private readonly axis: Axis,
    private readonly scrollTo: (offset: number) => void,
  ) {}

  readonly props = {
    scrollEventThrottle: 16,
    onScroll: ({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>) => {
      this.offset = nativeEvent.contentOffset[this.axis];
    },
    onLayout: ({nativeEvent: {layout}}: LayoutChangeEvent) => {
      this.viewport = this.axis === 'x' ? layout.width : layout.height;
    },
    onContentSizeChange: (width: number, height: number) => {
      const before = this.content;
      this.content = this.axis === 'x' ? width : height;
      if (this.isFollowingEnd && this.content > before) {
        this.moveBy(Infinity);
      }
    },
    onTouchStart: () => {
      this.isFollowingEnd = false;
    },
  };

  push(distance: number) {
    this.isFollowingEnd = false;
    if (distance !== 0) {
      this.moveBy(distance);
    }
  }

  /** Brings `frame` inside `window`. Of one that is too large, the start shows. */
  reveal(frame: Frame, window: Frame) {
    const size = this.axis === 'x' ? 'width' : 'height';
    const start = frame[this.axis] - window[this.axis];
    const pastEnd = start + frame[size] + REVEAL_MARGIN - window[size];
    this.push(Math.min(start - REVEAL_MARGIN, Math.max(0, pastEnd)));
  }

  /** Shows what was just added. A long list grows by batches, so this lasts until a touch or a drag. */
  followEnd() {
    this.isFollowingEnd = true;
    this.moveBy(Infinity);
  }

  private moveBy(distance: number) {
    this.offset = Math.max(
      0,
      Math.min(this.offset + distance, this.content - this.viewport),
    );
    this.scrollTo(this.offset);
  }
}
