import fc from 'fast-check';
import {COMMAND_NAMES} from '../../common/controlMessages';
import {listVersions} from '../../src/services/PageVersionService';
import {startPhone, wait} from './simulatedPhone';
import {createWitness} from './witness';

const PAGES = [
  '<p>zero</p>',
  '<h1>one</h1><ul><li><p>item</p></li></ul>',
  '<p></p>',
];
const STEPS = 60;
const DICE = 1500;
/** Long enough for slow writes to drain and for the slowest retry to come. */
const RECOVERY_MS = 60_000;

const createDice = seed => {
  const faces = fc.sample(fc.noBias(fc.nat(999_999)), {seed, numRuns: DICE});
  let thrown = 0;
  const random = () => faces[thrown++ % DICE] / 1_000_000;
  const below = limit => Math.floor(random() * limit);
  return {random, below, pick: choices => choices[below(choices.length)]};
};

/**
 * A fair bridge takes up to 60 ms and loses at most one message a second. A foul
 * one takes up to 3 s and loses one in four. Both reorder and repeat messages.
 */
const createRoute = ({random, below}, isFair) => {
  let lastLossAt = 0;
  const delay = () => 1 + below(isFair || random() < 0.7 ? 60 : 3000);
  return ({type}) => {
    // It carries no text, and a lock relies on its arriving in order.
    if (type === 'editable') {
      return [1];
    }
    if (random() < 0.25 && (!isFair || Date.now() - lastLossAt > 1000)) {
      lastLossAt = Date.now();
      return [];
    }
    return random() < 0.15 ? [delay(), delay()] : [delay()];
  };
};

/** Versions are bounded, so the witness needs its own list of all that were kept. */
const logVersions = phone => {
  phone.sqlite.exec(`
    CREATE TABLE kept (page_id, html);
    CREATE TRIGGER log AFTER INSERT ON page_versions
    BEGIN INSERT INTO kept VALUES (new.page_id, new.content_html); END`);
  const select = phone.sqlite.prepare(
    'SELECT html FROM kept WHERE page_id = ?',
  );
  phone.everKept = pageId => select.pluck().all(pageId);
};

/** One seeded life of a phone. Throws at the first broken promise. */
export const randomRun = async (seed, tally) => {
  const dice = createDice(seed);
  const {random, below, pick} = dice;
  const witness = createWitness();
  const phone = await startPhone(PAGES, witness.observer);
  const world = {isFair: seed % 2 === 0, isActive: true, isSoundSince: 0};
  const titles = new Map();
  let words = 0;
  let slowUntil = 0;
  phone.pageIds.forEach((id, index) => witness.notePage(id, PAGES[index]));
  phone.route = createRoute(dice, world.isFair);
  logVersions(phone);

  const word = () =>
    `${pick(['w', 'é', '한', '😀', '<&>'])}${++words}${pick([' ', ' ', '\n'])}`;
  const isSound = () => Date.now() >= world.isSoundSince;
  const pass = async ms => {
    await wait(ms);
    witness.judge(phone, world);
    const screen = phone.session?.getSnapshot();
    const title = screen?.status === 'saved' && titles.get(screen.pageId);
    if (title && phone.stored(screen.pageId).title !== title) {
      throw new Error(`Saved was shown, but the title is not "${title}".`);
    }
  };
  const setDisk = trouble => {
    // A slow write that has begun still takes its time.
    slowUntil = Math.max(slowUntil, Date.now() + phone.writeDelay + 1);
    Object.assign(phone, {isDiskFailing: false, writeDelay: 0}, trouble);
    world.isSoundSince = trouble ? Infinity : slowUntil;
  };

  const actions = {
    type: () => phone.editor.type(word()),
    typeOn: async () => {
      for (let left = 3 + below(12); left > 0; left -= 1) {
        phone.editor.type(word());
        await pass(100 + below(500));
      }
    },
    compose: () => phone.editor.compose(word()),
    format: () => phone.editor.command(pick(COMMAND_NAMES)),
    moveCaret: () => phone.editor.moveCaret(random()),
    wipe: () => {
      phone.editor.selectAll();
      phone.editor.deleteSelection();
    },
    retitle: () => {
      const {pageId} = phone.screen();
      if (pageId && !phone.isExpired) {
        const title = `title ${++words}`;
        phone.editor.retitle(title);
        // A restore under way may rightly replace it.
        titles.set(pageId, !phone.restores?.has(pageId) && title);
      }
    },
    changePage: () => phone.session.open(pick(phone.pageIds)),
    thereAndBack: async () => {
      const {pageId} = phone.screen();
      phone.editor.type(word());
      phone.session.open(pick(phone.pageIds));
      await pass(below(100));
      phone.session.open(pageId ?? phone.pageIds[0]);
    },
    leave: async () => {
      const {view} = phone;
      const {pageId} = phone.screen();
      // Another page whose write failed earlier waits for its own retry.
      const isDue = text =>
        text.view === view &&
        (text.pageId === pageId || text.typedAt >= world.isSoundSince);
      await phone.leave();
      if (world.isFair && isSound()) {
        witness.expectStored(phone, 'Leaving lost text.', isDue);
      }
      await pass(below(300));
      phone.session.open(pick(phone.pageIds));
    },
    killView: () => phone.killView(),
    switchApp: () => {
      world.isActive = !world.isActive;
      phone.drafts.setAppActive(world.isActive);
    },
    troubleDisk: () =>
      setDisk(pick([{isDiskFailing: true}, {writeDelay: 1 + below(2000)}])),
    mendDisk: () => world.isSoundSince === Infinity && setDisk(),
    switchAccess: () => phone.setExpired(!phone.isExpired && random() < 0.4),
    restore: async () => {
      const pageId = phone.screen().pageId ?? phone.pageIds[0];
      const version = pick(await listVersions(phone.context, pageId));
      if (version) {
        witness.noteRestore(pageId);
        titles.delete(pageId);
        (phone.restores ??= new Set()).add(pageId);
        // It is refused when read-only or when the disk fails.
        phone.drafts.restoreVersion(pageId, version.id).catch(() => {});
      }
    },
    killApp: () => {
      witness.noteKill();
      titles.clear();
      world.isActive = true;
      phone.launch();
      phone.session.open(pick(phone.pageIds));
    },
  };
  const weights = {
    type: 8,
    compose: 2,
    format: 4,
    moveCaret: 2,
    changePage: 2,
    leave: 2,
    mendDisk: 4,
    switchAccess: 2,
  };
  const deck = Object.keys(actions).flatMap(name =>
    Array(weights[name] ?? 1).fill(name),
  );

  phone.session.open(phone.pageIds[0]);
  for (let step = 0; step < STEPS; step += 1) {
    const name = pick(deck);
    tally[name] = (tally[name] ?? 0) + 1;
    await actions[name]();
    await pass(below(pick([1, 50, 400, 400, 3000])));
  }

  // Once all is well again, everything settles by itself.
  setDisk();
  phone.route = () => [5];
  await pass(RECOVERY_MS);
  await phone.leave();
  witness.expectStored(
    phone,
    'Text reached the app and was lost.',
    witness.hasReached,
  );
  expect(phone.stored(phone.editor.page.pageId).html).toBe(phone.editor.html());
  await pass(RECOVERY_MS);
  expect(phone.drafts.countDrafts()).toBe(0);
  phone.sqlite.close();
  tally.words = (tally.words ?? 0) + words;
};
