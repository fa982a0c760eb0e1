// The entry point of the child process that `transcoder.ts` starts. Each codec loads on demand.
import type { InputAudioTrack } from "mediabunny";

import type { TranscodeRequest, TranscodeResult } from "./transcoder";

const MP3_KILOBITS = 32;
const MP3_SAMPLE_RATE = 24_000;
const HEIC_JPEG_QUALITY = 95;

interface AudioChunk {
  samples: Float32Array;
  sampleRate: number;
}

function mixToMono(channels: Float32Array[]): Float32Array {
  const [first = new Float32Array(), second] = channels;
  return second ? first.map((sample, index) => (sample + (second[index] ?? 0)) / 2) : first;
}

async function openAudioTrack(bytes: Uint8Array): Promise<InputAudioTrack> {
  const { ALL_FORMATS, BufferSource, Input } = await import("mediabunny");
  const track = await new Input({
    formats: ALL_FORMATS,
    source: new BufferSource(bytes),
  }).getPrimaryAudioTrack();
  if (!track) throw new Error("The container has no audio track");
  return track;
}

async function* decodeOpus(bytes: Uint8Array): AsyncGenerator<AudioChunk> {
  const [{ EncodedPacketSink }, { OpusDecoder }] = await Promise.all([
    import("mediabunny"),
    import("opus-decoder"),
  ]);
  const decoder = new OpusDecoder({ sampleRate: MP3_SAMPLE_RATE, channels: 1 });
  await decoder.ready;
  for await (const packet of new EncodedPacketSink(await openAudioTrack(bytes)).packets()) {
    yield {
      samples: mixToMono(decoder.decodeFrame(packet.data).channelData),
      sampleRate: MP3_SAMPLE_RATE,
    };
  }
}

async function* decodePcm(bytes: Uint8Array): AsyncGenerator<AudioChunk> {
  const { AudioSampleSink } = await import("mediabunny");
  for await (const sample of new AudioSampleSink(await openAudioTrack(bytes)).samples()) {
    const channels = Array.from(
      { length: sample.numberOfChannels },
      () => new Float32Array(sample.numberOfFrames),
    );
    channels.forEach((channel, planeIndex) =>
      sample.copyTo(channel, { planeIndex, format: "f32-planar" }),
    );
    yield { samples: mixToMono(channels), sampleRate: sample.sampleRate };
    sample.close();
  }
}

async function* decodeAmr(bytes: Uint8Array): AsyncGenerator<AudioChunk> {
  const chunkBytes = 4096;
  const decoder = await (await import("@audio/decode-amr")).decoder();
  for (let offset = 0; offset < bytes.length; offset += chunkBytes) {
    const { channelData, sampleRate } = decoder.decode(bytes.subarray(offset, offset + chunkBytes));
    yield { samples: mixToMono(channelData), sampleRate };
  }
}

async function encodeMp3(
  chunks: AsyncGenerator<AudioChunk>,
  maxSeconds: number,
): Promise<TranscodeResult> {
  const encoder = await (await import("wasm-media-encoders")).createMp3Encoder();
  const frames: Buffer[] = [];
  let durationSec = 0;
  for await (const { samples, sampleRate } of chunks) {
    if (samples.length === 0) continue;
    if (durationSec === 0) encoder.configure({ sampleRate, channels: 1, bitrate: MP3_KILOBITS });
    durationSec += samples.length / sampleRate;
    if (durationSec > maxSeconds) return { bytes: Buffer.alloc(0), durationSec };
    // The encoder reuses its output buffer, so each result is copied.
    frames.push(Buffer.from(encoder.encode([samples])));
  }
  if (durationSec === 0) throw new Error("The audio has no samples");
  return { bytes: Buffer.concat([...frames, encoder.finalize()]), durationSec };
}

async function convertHeic(bytes: Uint8Array): Promise<TranscodeResult> {
  const [{ default: decodeHeic }, { default: sharp }] = await Promise.all([
    import("heic-decode"),
    import("sharp"),
  ]);
  const { width, height, data } = await decodeHeic({ buffer: bytes });
  const image = sharp(data, { raw: { width, height, channels: 4 } });
  return { bytes: await image.jpeg({ quality: HEIC_JPEG_QUALITY }).toBuffer(), durationSec: 0 };
}

const AUDIO_DECODERS = { opus: decodeOpus, pcm: decodePcm, amr: decodeAmr };

process.on("message", ({ source, bytes, maxSeconds }: TranscodeRequest) => {
  const conversion =
    source === "heic" ? convertHeic(bytes) : encodeMp3(AUDIO_DECODERS[source](bytes), maxSeconds);
  // A rejection ends the process, which the parent reports.
  void conversion.then((result) => process.send?.(result));
});
