import fc from 'fast-check';
import {COMMAND_NAMES} from '../../common/controlMessages';
import {listVersions} from '../../src/services/notebooks/PageVersionService';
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

/** One seeded life of a phone. Throws at the first broken promise. */
export const randomRun = async (seed, tally) => {
  const dice = createDice(seed);
  const {random, below, pick} = dice;
  const witness = createWitness();
  const phone = await startPhone(PAGES, witness.observer);
  const world = {isFair: seed % 2 === 0, isActive: true, isSoundSince: 0};
  const openedSinceClose = new Set();
  let words = 0;
  let deaths = 0;
  let slowUntil = 0;
  phone.pageIds.forEach((id, index) => witness.notePage(id, PAGES[index]));
  phone.route = createRoute(dice, world.isFair);

  const word = () =>
    `${pick(['w', 'é', '한', '😀', '<&>'])}${++words}${pick([' ', ' ', '\n'])}`;
  const sentence = most => Array.from({length: 1 + below(most)}, word).join('');
  const isSound = () => Date.now() >= world.isSoundSince;
  const pass = async ms => {
    await wait(ms);
    witness.judge(phone, world);
    const {page} = phone.editor;
    const isClosed = page && !openedSinceClose.has(page.pageId.split('/')[0]);
    if (isClosed && !phone.screen().isCovered) {
      throw new Error('A closed page was left in sight.');
    }
  };
  const open = (pageId = pick(phone.pageIds)) => {
    openedSinceClose.add(pageId);
    phone.session.open(pageId);
  };
  const pickVersion = async () => {
    const pageId = phone.screen().pageId ?? phone.pageIds[0];
    const version = pick(await listVersions(phone.context, pageId));
    return version && {pageId, versionId: version.id};
  };
  const setDisk = trouble => {
    // A slow write that has begun still takes its time.
    slowUntil = Math.max(slowUntil, Date.now() + phone.writeDelay + 1);
    phone.freeDisk();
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
    paste: () => phone.editor.type(sentence(25)),
    holdBackspace: async () => {
      const {view} = phone;
      for (let left = below(150); left > 0 && phone.view === view; left -= 1) {
        phone.editor.backspace();
        await (left % 25 === 0 ? pass(30) : wait(30));
      }
    },
    wipeUnsaved: () => {
      phone.editor.type(sentence(10));
      actions.wipe();
    },
    retitle: () => phone.editor.retitle(`title ${++words}`),
    changePage: () => open(),
    thereAndBack: async () => {
      const {pageId} = phone.screen();
      phone.editor.type(word());
      open();
      await pass(below(100));
      open(pageId ?? phone.pageIds[0]);
    },
    readVersion: async () => {
      const source = await pickVersion();
      if (source) {
        phone.editor.type(word());
        openedSinceClose.add(source.pageId);
        phone.session.openReadOnly(source);
        await pass(below(300));
        phone.editor.type(word());
        open(source.pageId);
      }
    },
    // An error screen closes the page without waiting for the editor.
    breakScreen: async () => {
      phone.editor.type(word());
      phone.session.close();
      openedSinceClose.clear();
      await pass(below(pick([20, 4000])));
      open();
    },
    leave: async () => {
      const {view} = phone;
      const {pageId} = phone.screen();
      // Another page whose write failed earlier waits for its own retry.
      const isDue = text =>
        text.view === view &&
        !view.goneAt &&
        (text.pageId === pageId || text.typedAt >= world.isSoundSince);
      await phone.leave();
      openedSinceClose.clear();
      if (world.isFair && isSound()) {
        witness.expectStored(phone, 'Leaving lost text.', isDue);
      }
      await pass(below(300));
      open();
    },
    killView: () => {
      deaths += 1;
      phone.killView();
    },
    switchApp: () => {
      world.isActive = !world.isActive;
      phone.drafts.setAppActive(world.isActive);
    },
    troubleDisk: () =>
      setDisk(pick([{isDiskFailing: true}, {writeDelay: 1 + below(2000)}])),
    fillDisk: () => {
      setDisk({});
      phone.fillDisk();
      // One long word, which a block that is partly empty can't take in.
      phone.editor.type(`${++words}`.padEnd(below(6000), 'x'));
    },
    mendDisk: () => world.isSoundSince === Infinity && setDisk(),
    switchAccess: () => phone.setExpired(!phone.isExpired && random() < 0.4),
    restore: async () => {
      const source = await pickVersion();
      if (source) {
        const noteEnd = witness.noteRestore(source.pageId);
        // It is refused when read-only or when the disk fails.
        phone.drafts
          .restoreVersion(source.pageId, source.versionId)
          .then(noteEnd, noteEnd);
      }
    },
    killApp: () => {
      witness.noteKill();
      world.isActive = true;
      phone.launch();
      open();
    },
  };
  const weights = {
    type: 8,
    compose: 2,
    format: 4,
    moveCaret: 2,
    changePage: 2,
    leave: 2,
    mendDisk: 6,
    paste: 2,
    switchAccess: 2,
  };
  const deck = Object.keys(actions).flatMap(name =>
    Array(weights[name] ?? 1).fill(name),
  );

  open(phone.pageIds[0]);
  for (let step = 0; step < STEPS; step += 1) {
    const name = pick(deck);
    tally[name] = (tally[name] ?? 0) + 1;
    await actions[name]();
    await pass(below(pick([1, 50, 400, 400, 3000])));
  }

  // Once all is well again, everything settles by itself.
  setDisk();
  phone.route = () => [5];
  // Only a web view that died four times running waits for the user.
  if (phone.screen().phase === 'failed' && deaths > 3) {
    phone.session.retry();
  }
  await pass(RECOVERY_MS);
  phone.editor.type(word());
  const shown = {pageId: phone.editor.page.pageId, html: phone.editor.html()};
  await phone.leave();
  witness.expectStored(
    phone,
    'Text reached the app and was lost.',
    witness.hasReached,
  );
  witness.expectRecoverable(phone, witness.hasReached);
  expect(phone.stored(shown.pageId).html).toBe(shown.html);
  await pass(RECOVERY_MS);
  expect(phone.editor.page).toBeUndefined();
  tally.bulkRemovals = (tally.bulkRemovals ?? 0) + witness.countBulkRemovals();
  expect(phone.drafts.countDrafts()).toBe(0);
  phone.sqlite.close();
  tally.words = (tally.words ?? 0) + words;
};
