/** Synthesizes the new-order alarm as 16-bit mono PCM: `npx tsx dev/brand/render-alarm-sound.ts`. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_PATH = path.resolve(__dirname, '../../assets/sounds/new-order.wav');

const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const HEADER_SIZE_BYTES = 44;
const DURATION_SECONDS = 1.8;
const PEAK_AMPLITUDE = 0.95 * 0x7fff;
/** Both ramps prevent a click. */
const ATTACK_SECONDS = 0.004;
const FADE_OUT_SECONDS = 0.2;

/** A rising A major arpeggio, played twice, in the range where a phone's speaker is loudest. */
const NOTES = [
  { startSeconds: 0, frequencyHz: 880 },
  { startSeconds: 0.12, frequencyHz: 1108.73 },
  { startSeconds: 0.24, frequencyHz: 1318.51 },
  { startSeconds: 0.56, frequencyHz: 880 },
  { startSeconds: 0.68, frequencyHz: 1108.73 },
  { startSeconds: 0.8, frequencyHz: 1318.51 },
  { startSeconds: 0.92, frequencyHz: 1760 },
];

/** Higher partials decay faster, as those of a struck bell do. */
const PARTIALS = [
  { frequencyRatio: 1, amplitude: 1, decaySeconds: 0.3 },
  { frequencyRatio: 2, amplitude: 0.35, decaySeconds: 0.16 },
  { frequencyRatio: 3, amplitude: 0.15, decaySeconds: 0.07 },
];

function computeSample(timeSeconds: number): number {
  let sample = 0;
  for (const { startSeconds, frequencyHz } of NOTES) {
    const elapsedSeconds = timeSeconds - startSeconds;
    if (elapsedSeconds < 0) continue;
    for (const { frequencyRatio, amplitude, decaySeconds } of PARTIALS) {
      const envelope = Math.min(1, elapsedSeconds / ATTACK_SECONDS) * Math.exp(-elapsedSeconds / decaySeconds);
      sample += amplitude * envelope * Math.sin(2 * Math.PI * frequencyHz * frequencyRatio * elapsedSeconds);
    }
  }
  return sample * Math.min(1, (DURATION_SECONDS - timeSeconds) / FADE_OUT_SECONDS);
}

function encodeWav(samples: number[]): Buffer {
  const dataSizeBytes = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(HEADER_SIZE_BYTES + dataSizeBytes);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Size of the format chunk
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(dataSizeBytes, 40);
  samples.forEach((sample, index) => wav.writeInt16LE(sample, HEADER_SIZE_BYTES + index * BYTES_PER_SAMPLE));
  return wav;
}

const sampleCount = Math.round(DURATION_SECONDS * SAMPLE_RATE_HZ);
const rawSamples = Array.from({ length: sampleCount }, (_, index) => computeSample(index / SAMPLE_RATE_HZ));
const gain = PEAK_AMPLITUDE / rawSamples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
writeFileSync(OUTPUT_PATH, encodeWav(rawSamples.map((sample) => Math.round(sample * gain))));
