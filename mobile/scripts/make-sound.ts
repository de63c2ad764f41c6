// Synthesises assets/new_order.wav: a rising shop bell, then a rest, so that it loops well.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

const SAMPLE_RATE = 22_050;
const SECONDS = 2.4;

// High notes, since a small speaker cannot play low ones loudly.
const STRIKES = [
  { at: 0, hertz: 784 },
  { at: 0.16, hertz: 988 },
  { at: 0.32, hertz: 1175 },
  { at: 0.56, hertz: 1568 },
  { at: 0.8, hertz: 1175 },
  { at: 0.96, hertz: 1568 },
];
const OVERTONES = [
  { ratio: 1, level: 1, decay: 5 },
  { ratio: 2, level: 0.4, decay: 8 },
  { ratio: 3.01, level: 0.18, decay: 13 },
];
const ATTACK_SECONDS = 0.004;

function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function bell(hertz: number, age: number): number {
  if (age < 0) return 0;
  const waves = OVERTONES.map(
    ({ ratio, level, decay }) =>
      level * Math.exp(-decay * age) * Math.sin(2 * Math.PI * hertz * ratio * age),
  );
  return Math.min(1, age / ATTACK_SECONDS) * sum(waves);
}

/** 16-bit mono PCM, which both systems accept as a notification sound. */
function toWav(samples: number[]): Buffer {
  const peak = Math.max(...samples.map(Math.abs));
  const data = Buffer.alloc(samples.length * 2);
  samples.forEach((sample, i) => data.writeInt16LE(Math.round((sample / peak) * 32_000), i * 2));

  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Length of the format block
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channels
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * 2, 28); // Bytes a second
  header.writeUInt16LE(2, 32); // Bytes a sample
  header.writeUInt16LE(16, 34); // Bits a sample
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

const samples = Array.from({ length: SAMPLE_RATE * SECONDS }, (_, i) =>
  sum(STRIKES.map(({ at, hertz }) => bell(hertz, i / SAMPLE_RATE - at))),
);
writeFileSync(path.join(__dirname, '../assets/new_order.wav'), toWav(samples));
