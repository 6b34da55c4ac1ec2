import type {PageBody} from './pageBody';
import type {Piece} from './Piece';
import {IDS_PER_PAGE} from './storedPieces';

/** Numbers the pieces and versions of one page, for one transaction. */
export class PieceNumbers {
  private readonly fresh = new Map<Piece, number>();
  private readonly lists: {body: PageBody; numbers: number[]}[] = [];

  /** A page that is not yet stored has no `firstId`, and knows none of its pieces. */
  constructor(
    readonly firstId = -IDS_PER_PAGE,
    public next = 1,
  ) {}

  take(): number {
    this.next += 1;
    return this.next - 1;
  }

  /** A piece keeps the number that it has in this page, and any other gets a new one. */
  listOf(body: PageBody): number[] {
    const numbers = body.map(piece => {
      const own = (piece.id ?? Infinity) - this.firstId;
      return own > 0 && own < IDS_PER_PAGE ? own : this.numberAnew(piece);
    });
    this.lists.push({body, numbers});
    return numbers;
  }

  /** One of the pieces that have been listed. */
  pieceOf(number: number): Piece {
    for (const {body, numbers} of this.lists) {
      const at = numbers.indexOf(number);
      if (at >= 0) {
        return body[at];
      }
    }
    throw new RangeError(`No piece has the number ${number}.`);
  }

  markStored() {
    for (const [piece, number] of this.fresh) {
      piece.id = this.firstId + number;
    }
  }

  private numberAnew(piece: Piece): number {
    const number = this.fresh.get(piece) ?? this.take();
    this.fresh.set(piece, number);
    return number;
  }
}
