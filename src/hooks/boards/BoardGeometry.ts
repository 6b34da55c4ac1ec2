import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  View,
} from 'react-native';
import type {Column} from '../../types/boards';
import type {Frame} from '../../utils/cardDrop';

// A row added far below the mounted ones changes no size, so the wait must end.
const LAYOUT_WAIT_MS = 1000;

/** One scrolling axis that a drag can push along. */
export class Scroller {
  private offset = 0;
  private content = 0;
  private viewport = 0;
  private endWantedUntil = 0;

  constructor(
    private readonly axis: 'x' | 'y',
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
      this.content = this.axis === 'x' ? width : height;
      if (Date.now() < this.endWantedUntil) {
        this.endWantedUntil = 0;
        this.push(Infinity);
      }
    },
  };

  push(distance: number) {
    if (distance !== 0) {
      this.offset = Math.max(
        0,
        Math.min(this.offset + distance, this.content - this.viewport),
      );
      this.scrollTo(this.offset);
    }
  }

  /** Scrolls to the end once what was just added has been laid out. */
  showAddition() {
    this.endWantedUntil = Date.now() + LAYOUT_WAIT_MS;
  }
}

/** The mounted views of a board, by the id of the board, column or card. */
export class BoardGeometry {
  readonly scrollers = new Map<string, Scroller>();
  private readonly views = new Map<string, View>();

  /** A ref for a view. A moved card's new tile may mount before its old one goes. */
  track(id: string) {
    let own: View | null = null;
    return (view: View | null) => {
      if (view) {
        this.views.set(id, view);
      } else if (this.views.get(id) === own) {
        this.views.delete(id);
      }
      own = view;
    };
  }

  /** A view that is not mounted has no size. */
  measure(id: string) {
    return new Promise<Frame>(resolve => {
      const view = this.views.get(id);
      if (view) {
        view.measureInWindow((x, y, width, height) =>
          resolve({x, y, width, height}),
        );
      } else {
        resolve({x: 0, y: 0, width: 0, height: 0});
      }
    });
  }

  async measureTiles({cards}: Column) {
    const tiles = await Promise.all(
      cards.flatMap(({id}, index) =>
        this.views.has(id)
          ? [this.measure(id).then(frame => ({...frame, index}))]
          : [],
      ),
    );
    return tiles.filter(tile => tile.height > 0);
  }
}
