// A list's numbers belong to the list and not to its items, though the stored
// page can only say where each list starts. So after every edit of lines the
// starts are worked out again, and this always holds:
// - Numbered items that touch count on from one another.
// - A list keeps its start, whichever of its items come and go.
// - A list that went on from an earlier one, or was part of it, goes on from it.
// An item is known from before the edit by its `item` object, which a line keeps
// for as long as its list format is left alone.
import type {Node} from 'prosemirror-model';
import {MAX_LIST_START, normaliseLines} from '../../common/pageLines';
import type {LineItem} from '../../common/pageLines';
import {buildSections} from './buildSections';
import {sectionLines} from './docLines';
import type {DocLine} from './docLines';

/** A line, or the first of `size` items that are counted together. */
interface CountedLine extends DocLine {
  size?: number;
}

/** Numbered items that touch. Lists under the same item have the same `parent`. */
interface List {
  parent: number;
  members: {index: number; item: LineItem; size: number}[];
}

/** One run of numbers, which remarks may part into several lists. */
interface Count {
  start: number;
}

interface KnownItem {
  count: Count;
  number: number;
  itemAbove?: LineItem;
}

const isNumbered = (line?: DocLine) => line?.item?.kind === 'number';

const findLists = (lines: readonly CountedLine[]): List[] => {
  const lists: List[] = [];
  // The latest line at each depth, and its list if it is numbered.
  const path: {index: number; list?: List}[] = [];
  lines.forEach(({item, isQuoted, size = 1}, index) => {
    const level = (item?.depth ?? 1) - 1;
    let list: List | undefined;
    if (item?.kind === 'number') {
      list =
        !isQuoted === !lines[index - 1]?.isQuoted
          ? path[level]?.list
          : undefined;
      if (!list) {
        list = {parent: path[level - 1]?.index ?? -1, members: []};
        lists.push(list);
      }
      list.members.push({index, item, size});
    }
    path.length = level;
    path.push({index, list});
  });
  return lists;
};

/** What each numbered item showed before the edit. A list that starts at the next number shares the count above. */
const readCounts = (lines: readonly CountedLine[]) => {
  const known = new Map<LineItem | undefined, KnownItem>();
  const latest = new Map<number, {count: Count; next: number}>();
  for (const {parent, members} of findLists(lines)) {
    let {count, next} = latest.get(parent) ?? {count: {start: 1}, next: 1};
    members.forEach(({item, size}, at) => {
      const number = item.start ?? (at === 0 ? 1 : next);
      if ((number === 1 && at === 0) || number !== next) {
        count = {start: number};
      }
      known.set(item, {count, number, itemAbove: members[at - 1]?.item});
      next = number + size;
    });
    latest.set(parent, {count, next});
  }
  return known;
};

/** How far a count has got in the edited page, and under which item. */
interface Counter {
  parent: number;
  next: number;
}

/** Hands each list, in the page's order, the counter that it is numbered from. */
const createCounters = () => {
  const ofCount = new Map<Count, Counter>();
  const latestUnder = new Map<number, Counter>();

  const choose = ({parent, members}: List, count?: Count): Counter => {
    if (!count) {
      // All its items are new, so it starts where they say.
      const {start = 1} = members[0].item;
      const above = latestUnder.get(parent);
      return start !== 1 && above?.next === start
        ? above
        : {parent, next: start};
    }
    const earlier = ofCount.get(count);
    return earlier?.parent === parent
      ? earlier
      : {parent, next: earlier ? 1 : count.start};
  };

  /** When a list's items were numbered in several sequences, all continue the first. */
  return (list: List, counts: readonly Count[]): Counter => {
    const counter = choose(list, counts[0]);
    counts.forEach(count => ofCount.set(count, counter));
    latestUnder.set(list.parent, counter);
    return counter;
  };
};

/** The items whose `start` has to change, by their index in `edited`. */
const findNewStarts = (
  before: readonly CountedLine[],
  edited: readonly CountedLine[],
): Map<number, LineItem> => {
  const known = readCounts(before);
  const knownAt = (index: number) => known.get(edited[index].item);
  const counterFor = createCounters();
  const changes = new Map<number, LineItem>();

  for (const list of findLists(normaliseLines(edited))) {
    const {members} = list;
    const old = members.filter(({index}) => knownAt(index));
    const stayed = old.filter(
      ({index, item}) =>
        !edited[index].hasMoved && edited[index].item?.depth === item.depth,
    );
    // Items that have moved in set the numbers only if no item stayed.
    const counts = (stayed.length > 0 ? stayed : old).flatMap(
      ({index}) => knownAt(index)?.count ?? [],
    );
    if (edited[members[0].index].restartsCount) {
      counts.unshift({start: 1});
    }
    const counter = counterFor(list, counts);

    let isUnchangedAbove = false;
    members.forEach(({index, item, size}, at) => {
      const was = knownAt(index);
      let wanted: number | undefined;
      if (at === 0) {
        wanted = counter.next === 1 ? undefined : counter.next;
      } else if (isUnchangedAbove && was?.itemAbove === members[at - 1].item) {
        // A jump that the page was stored with stays until an edit reaches it.
        wanted = item.start;
      }
      const number = wanted ?? counter.next;
      if (wanted !== item.start) {
        changes.set(index, {
          kind: item.kind,
          depth: item.depth,
          ...(wanted !== undefined && {
            start: Math.min(wanted, MAX_LIST_START),
          }),
        });
      }
      isUnchangedAbove = was?.number === number;
      counter.next = number + size;
    });
  }
  return changes;
};

const summaries = new WeakMap<Node, CountedLine[]>();

/** Shortens a section to one line for each outermost numbered list, and one for each gap between them. */
const summarise = (section: Node): CountedLine[] => {
  let summary = summaries.get(section);
  if (!summary) {
    summary = [];
    for (const line of sectionLines(section)) {
      const last: CountedLine | undefined = summary[summary.length - 1];
      if ((line.item?.depth ?? 1) > 1) {
        continue;
      }
      const isSameRun =
        last &&
        isNumbered(last) === isNumbered(line) &&
        last.isQuoted === line.isQuoted &&
        line.item?.start === undefined;
      if (isSameRun) {
        last.size = (last.size ?? 1) + 1;
      } else {
        summary.push({...line});
      }
    }
    summaries.set(section, summary);
  }
  return summary;
};

const summariseAll = (sections: readonly Node[]) =>
  ([] as CountedLine[]).concat(...sections.map(summarise));

/**
 * Puts the numbers right after `lines` have become `edited`, between two runs
 * of sections. A list that goes on in a section below changes that section.
 */
export const renumber = (
  lines: readonly DocLine[],
  edited: readonly DocLine[],
  {above, below}: {above: readonly Node[]; below: readonly Node[]},
): {lines: readonly DocLine[]; below: readonly Node[]} => {
  if (!lines.some(isNumbered) && !edited.some(isNumbered)) {
    return {lines: edited, below};
  }
  const head = summariseAll(above);
  const tail = summariseAll(below);
  const changes = findNewStarts(
    head.concat(lines, tail),
    head.concat(edited, tail),
  );
  const changedBelow = new Map<LineItem | undefined, LineItem>();
  tail.forEach((line, index) => {
    const item = changes.get(head.length + edited.length + index);
    if (item) {
      changedBelow.set(line.item, item);
    }
  });
  const withItem = (line: DocLine, item?: LineItem) =>
    item ? {...line, item} : line;
  const renumberSection = (section: Node) =>
    summarise(section).some(line => changedBelow.has(line.item))
      ? buildSections(
          sectionLines(section).map(line =>
            withItem(line, changedBelow.get(line.item)),
          ),
        )
      : section;
  return {
    lines: edited.map((line, index) =>
      withItem(line, changes.get(head.length + index)),
    ),
    below: changedBelow.size > 0 ? below.flatMap(renumberSection) : below,
  };
};
