// Writes the timer's chime: two soft bell notes, a fifth apart. The iOS project
// and the browser build use this same file. Run: npx tsx scripts/makeChime.ts
import {writeFileSync} from 'node:fs';
import {resolve} from 'node:path';

const FILE = resolve(__dirname, '../android/app/src/main/res/raw/chime.wav');
const RATE = 22_050;
const SECONDS = 2.4;
const PEAK = 0.6;
const ATTACK_SECONDS = 0.012;
const FADE_SECONDS = 0.4;
const NOTES = [
  {hertz: 587.33, start: 0},
  {hertz: 880, start: 0.32},
];
const OVERTONES = [
  {ratio: 1, level: 1, decay: 2.2},
  {ratio: 2, level: 0.22, decay: 4},
  {ratio: 3.01, level: 0.06, decay: 7},
];

const sum = (values: number[]) => values.reduce((a, b) => a + b);

const bell = (hertz: number, age: number) =>
  Math.min(1, age / ATTACK_SECONDS) *
  sum(
    OVERTONES.map(
      ({ratio, level, decay}) =>
        level *
        Math.exp(-decay * age) *
        Math.sin(2 * Math.PI * hertz * ratio * age),
    ),
  );

const wave = Array.from({length: RATE * SECONDS}, (_, index) => {
  const time = index / RATE;
  return (
    Math.min(1, (SECONDS - time) / FADE_SECONDS) *
    sum(NOTES.map(note => bell(note.hertz, Math.max(0, time - note.start))))
  );
});
const gain = (PEAK * 0x7fff) / Math.max(...wave.map(Math.abs));

// 16-bit mono PCM, which both phones accept as a notification's sound.
const wav = Buffer.alloc(44 + wave.length * 2);
wav.write('RIFF', 0);
wav.writeUInt32LE(wav.length - 8, 4);
wav.write('WAVEfmt ', 8);
wav.writeUInt32LE(16, 16); // Size of the format chunk
wav.writeUInt16LE(1, 20); // PCM
wav.writeUInt16LE(1, 22); // Channels
wav.writeUInt32LE(RATE, 24);
wav.writeUInt32LE(RATE * 2, 28); // Bytes a second
wav.writeUInt16LE(2, 32); // Bytes a sample
wav.writeUInt16LE(16, 34); // Bits a sample
wav.write('data', 36);
wav.writeUInt32LE(wave.length * 2, 40);
wave.forEach((value, index) =>
  wav.writeInt16LE(Math.round(value * gain), 44 + index * 2),
);
writeFileSync(FILE, wav);
