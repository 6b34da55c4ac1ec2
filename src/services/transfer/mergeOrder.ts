/**
 * Where imported records go among the device's own. The device's records keep their
 * order, and so do the file's new ones. If the device has none, the result is the
 * file's order.
 */

export interface Placed {
  id: string;
  position: number;
  deletedAt?: string | null;
}

const byPosition = (records: readonly Placed[]) =>
  [...records].sort((a, b) => a.position - b.position);

/** Siblings in order. A deleted page's position counts the listed pages too. */
const lineUp = (siblings: readonly Placed[]) => {
  const order = byPosition(siblings.filter(({deletedAt}) => !deletedAt));
  for (const page of byPosition(siblings.filter(({deletedAt}) => deletedAt))) {
    order.splice(Math.max(0, page.position), 0, page);
  }
  return order;
};

/**
 * The position of every sibling, for columns, cards and pages. A new record goes just
 * before the next one in the file that the device has too, or else to the end.
 */
export const placeInOrder = (
  own: readonly Placed[],
  inFile: readonly Placed[],
  isNew: (id: string) => boolean,
): Map<string, number> => {
  const ownIds = new Set(own.map(({id}) => id));
  const goingBefore = new Map<string, Placed[]>();
  let waiting: Placed[] = [];
  for (const record of lineUp(inFile)) {
    if (isNew(record.id)) {
      waiting.push(record);
    } else if (ownIds.has(record.id)) {
      goingBefore.set(record.id, waiting);
      waiting = [];
    }
  }
  const merged = lineUp(own)
    .flatMap(record => [...(goingBefore.get(record.id) ?? []), record])
    .concat(waiting);
  let listed = 0;
  return new Map(
    merged.map(({id, deletedAt}, at) => [id, deletedAt ? at : listed++]),
  );
};

/**
 * The positions of a list's new items. An item keeps its position for life, so they
 * take their own if all are free. Otherwise they go on top, as added items do.
 */
export const placeItems = (
  own: readonly Placed[],
  inFile: readonly Placed[],
  isNew: (id: string) => boolean,
): Map<string, number> => {
  const added = byPosition(inFile.filter(({id}) => isNew(id)));
  const taken = new Set([...own, ...added].map(({position}) => position));
  const areFree = taken.size === own.length + added.length;
  const top = own.reduce((least, {position}) => Math.min(least, position), 0);
  return new Map(
    added.map(({id, position}, at) => [
      id,
      areFree ? position : top - added.length + at,
    ]),
  );
};
