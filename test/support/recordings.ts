import { readSample } from "@longlead/dev/samples/media";
import {
  ALL_FORMATS,
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  Input,
  Output,
  WebMOutputFormat,
} from "mediabunny";

/** Builds a WebM recording of any length by repeating one packet of the sample. */
export async function createOpusRecording(durationSec: number): Promise<Buffer> {
  const input = new Input({
    formats: ALL_FORMATS,
    source: new BufferSource(readSample("voice-30s-no-duration.webm")),
  });
  const track = (await input.getPrimaryAudioTrack())!;
  const packet = (await new EncodedPacketSink(track).getFirstPacket())!;
  const decoderConfig = (await track.getDecoderConfig())!;
  const packetSeconds =
    Math.round(100 / (await track.computePacketStats()).averagePacketRate) / 100;

  const source = new EncodedAudioPacketSource("opus");
  const output = new Output({ format: new WebMOutputFormat(), target: new BufferTarget() });
  output.addAudioTrack(source);
  await output.start();
  for (let index = 0; index < durationSec / packetSeconds; index += 1) {
    await source.add(packet.clone({ timestamp: index * packetSeconds, duration: packetSeconds }), {
      decoderConfig,
    });
  }
  await output.finalize();
  return Buffer.from(output.target.buffer!);
}
