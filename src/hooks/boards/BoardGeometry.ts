import type {View} from 'react-native';
import type {Column} from '../../types/boards';
import type {Frame} from '../../utils/cardDrop';
import type {Scroller} from './Scroller';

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

  /** Scrolls a board or column just far enough to show the whole of a view in it. */
  async reveal(id: string, parentId: string) {
    const [frame, parent] = await Promise.all([
      this.measure(id),
      this.measure(parentId),
    ]);
    if (frame.width > 0) {
      this.scrollers.get(parentId)?.reveal(frame, parent);
    }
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
