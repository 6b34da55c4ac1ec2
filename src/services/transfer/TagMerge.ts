import type {Connection} from '../../database/Connection';
import type {Statement} from '../../database/transaction';
import {comparable} from '../boards/TagService';
import type {FileRecord} from './exportFormat';

/** A board never has two tags of one name, so an import reuses the device's tag. */
export class TagMerge {
  /** The device's tag that stands for each of the file's. */
  private readonly reusedIds = new Map<string, string>();

  constructor(private readonly db: Connection) {}

  /** Adds to `known` the file's tags whose names the device's board has. */
  async reuse(tags: FileRecord[], boardId: string, known: Set<string>) {
    const own = await this.db.query<{id: string; name: string}>(
      'SELECT id, name FROM tags WHERE board_id = ?',
      [boardId],
    );
    const idsByName = new Map(own.map(({id, name}) => [comparable(name), id]));
    for (const {id, name} of tags) {
      const ownId = idsByName.get(comparable(String(name)));
      if (ownId && !known.has(id)) {
        this.reusedIds.set(id, ownId);
        known.add(id);
      }
    }
  }

  /** Gives a card those of its tags in the file that it lacks on the device. */
  async planLinks(card: FileRecord, isKnown: boolean): Promise<Statement[]> {
    const tagIds = new Set(
      (card.tagIds as string[]).map(id => this.reusedIds.get(id) ?? id),
    );
    if (isKnown && tagIds.size > 0) {
      const own = await this.db.query<{id: string}>(
        'SELECT tag_id AS id FROM card_tags WHERE card_id = ?',
        [card.id],
      );
      own.forEach(({id}) => tagIds.delete(id));
    }
    return [...tagIds].map(tagId => ({
      sql: 'INSERT INTO card_tags (card_id, tag_id) VALUES (?, ?)',
      params: [card.id, tagId],
    }));
  }
}
