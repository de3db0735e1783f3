// Writes the files in src/assets/sounds. Usage: node scripts/generateSounds.mjs
import {writeFile} from 'node:fs/promises';

const SAMPLE_RATE = 22_050;
const PEAK_AMPLITUDE = 0.8;
const CHIME_SECONDS = 3;
const SILENCE_SECONDS = 0.5;
const ATTACK_SECONDS = 0.012;
const FADE_OUT_SECONDS = 0.5;
// A rising major triad (E5, G sharp 5, B5), high enough for a phone's speaker.
const NOTES = [
  {frequency: 659.26, startSeconds: 0},
  {frequency: 830.61, startSeconds: 0.36},
  {frequency: 987.77, startSeconds: 0.72},
];
// Overtones that decay faster than the fundamental sound like a soft mallet.
const PARTIALS = [
  {ratio: 1, amplitude: 1, decaySeconds: 0.7},
  {ratio: 2, amplitude: 0.18, decaySeconds: 0.3},
  {ratio: 4, amplitude: 0.06, decaySeconds: 0.1},
];

function getNoteSample(frequency, seconds) {
  if (seconds < 0) {
    return 0;
  }
  const sample = PARTIALS.reduce(
    (sum, {ratio, amplitude, decaySeconds}) =>
      sum +
      amplitude *
        Math.exp(-seconds / decaySeconds) *
        Math.sin(2 * Math.PI * frequency * ratio * seconds),
    0,
  );
  return sample * Math.min(1, seconds / ATTACK_SECONDS);
}

function createChimeSamples() {
  const samples = Array.from(
    {length: CHIME_SECONDS * SAMPLE_RATE},
    (_, index) => {
      const seconds = index / SAMPLE_RATE;
      const sample = NOTES.reduce(
        (sum, {frequency, startSeconds}) =>
          sum + getNoteSample(frequency, seconds - startSeconds),
        0,
      );
      return sample * Math.min(1, (CHIME_SECONDS - seconds) / FADE_OUT_SECONDS);
    },
  );
  const peak = samples.reduce(
    (max, sample) => Math.max(max, Math.abs(sample)),
    0,
  );
  return samples.map(sample => (sample / peak) * PEAK_AMPLITUDE);
}

/** Mono 16-bit linear PCM, which both platforms accept as a notification sound. */
function encodeWav(samples) {
  const headerByteCount = 44;
  const dataByteCount = samples.length * 2;
  const wav = Buffer.alloc(headerByteCount + dataByteCount);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Size of the format chunk
  wav.writeUInt16LE(1, 20); // Linear PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE, 24);
  wav.writeUInt32LE(SAMPLE_RATE * 2, 28); // Bytes per second
  wav.writeUInt16LE(2, 32); // Bytes per frame
  wav.writeUInt16LE(16, 34); // Bits per sample
  wav.write('data', 36);
  wav.writeUInt32LE(dataByteCount, 40);
  samples.forEach((sample, index) =>
    wav.writeInt16LE(Math.round(sample * 32_767), headerByteCount + index * 2),
  );
  return wav;
}

function writeSound(fileName, samples) {
  const url = new URL(`../src/assets/sounds/${fileName}`, import.meta.url);
  return writeFile(url, encodeWav(samples));
}

await writeSound('countdown_chime.wav', createChimeSamples());
await writeSound(
  'countdown_silence.wav',
  new Array(SILENCE_SECONDS * SAMPLE_RATE).fill(0),
);
