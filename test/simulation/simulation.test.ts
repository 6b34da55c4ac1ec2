import {randomRun} from './randomRun';

const RUNS = Number(process.env.SIMULATION_RUNS ?? 200);
const FIRST_SEED = Number(process.env.SIMULATION_SEED ?? 1);

// These runs are full of failed writes, whose stack traces are slow to log.
jest.mock('../../src/utils/reportError', () => ({reportError: () => {}}));

test(
  `no word is lost in ${RUNS} random runs`,
  async () => {
    const tally = {};
    for (let seed = FIRST_SEED; seed < FIRST_SEED + RUNS; seed += 1) {
      await randomRun(seed, tally).catch(error => {
        error.message = `Seed ${seed}: ${error.message}`;
        throw error;
      });
    }
    expect(tally.words).toBeGreaterThan(RUNS);
    expect(tally.bulkRemovals).toBeGreaterThanOrEqual(Math.floor(RUNS / 2));
    if (process.env.SIMULATION_RUNS) {
      console.info(tally);
    }
  },
  60_000 + RUNS * 1000,
);
