import { readFileSync } from "node:fs";

import sharp from "sharp";

type SampleName = "clip-2s.mp4" | "voice-30s.m4a" | "voice-30s-no-duration.webm" | "voice-5s.amr";

const WAV_SAMPLE_RATE = 8000;
const WAV_HEADER_BYTES = 44;

export function readSample(name: SampleName): Buffer {
  return readFileSync(new URL(name, import.meta.url));
}

/** A tone in the format in which providers serve recordings: 16-bit mono PCM. */
export function createWavTone(durationSec: number): Buffer {
  const sampleCount = durationSec * WAV_SAMPLE_RATE;
  const wav = Buffer.alloc(WAV_HEADER_BYTES + sampleCount * 2);
  wav.write("RIFF", 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write("WAVEfmt ", 8);
  wav.writeUInt32LE(16, 16);
  wav.writeUInt16LE(1, 20);
  wav.writeUInt16LE(1, 22);
  wav.writeUInt32LE(WAV_SAMPLE_RATE, 24);
  wav.writeUInt32LE(WAV_SAMPLE_RATE * 2, 28);
  wav.writeUInt16LE(2, 32);
  wav.writeUInt16LE(16, 34);
  wav.write("data", 36);
  wav.writeUInt32LE(sampleCount * 2, 40);
  for (let index = 0; index < sampleCount; index += 1) {
    wav.writeInt16LE(
      Math.round(6000 * Math.sin((2 * Math.PI * 440 * index) / WAV_SAMPLE_RATE)),
      WAV_HEADER_BYTES + index * 2,
    );
  }
  return wav;
}

export function drawPetPhoto(width = 1200): Promise<Buffer> {
  const picture = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${width * 0.75}" viewBox="0 0 120 90">
    <rect width="120" height="90" fill="#BFDDE4"/><rect y="62" width="120" height="28" fill="#93BE86"/>
    <ellipse cx="60" cy="88" rx="24" ry="24" fill="#D9A566"/><circle cx="60" cy="42" r="23" fill="#E6B877"/>
    <ellipse cx="37" cy="42" rx="8" ry="17" fill="#A8743F" transform="rotate(14 37 42)"/>
    <ellipse cx="83" cy="42" rx="8" ry="17" fill="#A8743F" transform="rotate(-14 83 42)"/>
    <ellipse cx="60" cy="53" rx="12" ry="10" fill="#F7E6CB"/><ellipse cx="60" cy="60" rx="3.5" ry="5" fill="#DE7D84"/>
    <g fill="#33261C"><circle cx="51" cy="38" r="2.6"/><circle cx="69" cy="38" r="2.6"/>
    <ellipse cx="60" cy="49" rx="4.5" ry="3.2"/></g></svg>`;
  return sharp(Buffer.from(picture)).jpeg().toBuffer();
}
