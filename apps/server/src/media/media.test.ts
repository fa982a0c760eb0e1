import { createWavTone, drawPetPhoto, readSample } from "@longlead/dev/samples/media";
import { DAY_MS } from "@longlead/shared/durations";
import { createScenario, createStaff, linkCompanion } from "@longlead/test/support/actors";
import { getPhone } from "@longlead/test/support/phones";
import { createOpusRecording } from "@longlead/test/support/recordings";
import { startSuiteStack } from "@longlead/test/support/suite";
import sharp from "sharp";
import { describe, expect, test } from "vitest";

import { buildProviderMediaUrl } from "./service";

const stack = await startSuiteStack();
const noisyPhoto = await sharp({
  create: {
    width: 4000,
    height: 3000,
    channels: 3,
    background: "grey",
    noise: { type: "gaussian", mean: 128, sigma: 70 },
  },
})
  .jpeg({ quality: 92 })
  .toBuffer();

async function sendByMms(bytes: Buffer) {
  const { vet, client } = await createScenario(stack);
  await vet.sendMessage(client, { body: null, mediaId: (await vet.uploadMedia(bytes)).id });
  return (await getPhone(stack, client).waitForText()).media[0]!;
}

async function sendByApp(bytes: Buffer) {
  const { vet, client } = await createScenario(stack);
  await linkCompanion(stack, client);
  const message = await vet.sendMessage(client, { mediaId: (await vet.uploadMedia(bytes)).id });
  return Buffer.from(await vet.api.downloadMedia(message.mediaUrl!));
}

describe("photos", () => {
  test("are turned upright", async () => {
    const rotated = await sharp(await drawPetPhoto())
      .withMetadata({ orientation: 6 })
      .toBuffer();
    expect(await sharp(await sendByApp(rotated)).metadata()).toMatchObject({
      width: 900,
      height: 1200,
    });
  });

  test("lose their location data", async () => {
    const located = await sharp(await drawPetPhoto())
      .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "38/1 53/1 0/1" } })
      .toBuffer();
    expect((await sharp(await sendByApp(located)).metadata()).exif).toBeUndefined();
  });

  test("reach the provider within 600 KB", async () => {
    expect((await sendByMms(noisyPhoto)).bytes.length).toBeLessThanOrEqual(600_000);
  });

  test("are stored within 5 MB for app chat", async () => {
    expect(noisyPhoto.length).toBeGreaterThan(5_000_000);
    expect((await sendByApp(noisyPhoto)).length).toBeLessThanOrEqual(5_000_000);
  });
});

describe("voice", () => {
  test("AAC passes through unchanged", async () => {
    const media = await sendByMms(readSample("voice-30s.m4a"));
    expect(media.bytes.equals(readSample("voice-30s.m4a"))).toBe(true);
  });

  test("a browser's WebM without a duration becomes MP3", async () => {
    expect((await sendByMms(readSample("voice-30s-no-duration.webm"))).contentType).toBe(
      "audio/mpeg",
    );
  });

  test("two minutes stay within 500,000 bytes", async () => {
    expect((await sendByMms(await createOpusRecording(120))).bytes.length).toBeLessThanOrEqual(
      500_000,
    );
  });
});

describe("refusals", async () => {
  test.each([
    ["an empty file", Buffer.alloc(0), 422],
    ["a text file", Buffer.from("not a photo"), 422],
    ["a truncated photo", noisyPhoto.subarray(0, 20_000), 422],
    ["a truncated recording", readSample("voice-30s.m4a").subarray(0, 300), 422],
    ["a recording without samples", createWavTone(0), 422],
    ["a video", readSample("clip-2s.mp4"), 422],
    ["a 30-minute recording", await createOpusRecording(1800), 413],
    ["100 MB", Buffer.alloc(100_000_000), 413],
  ])("%s", async (_title, bytes, status) => {
    const { vet } = await createScenario(stack);
    await expect(vet.uploadMedia(bytes)).rejects.toMatchObject({ status });
  });

  test("MMS through a provider that would drop it", async () => {
    const { vet, client } = await createScenario(stack, { supportsMms: false });
    const { id } = await vet.uploadMedia(await drawPetPhoto());
    await expect(vet.sendMessage(client, { mediaId: id })).rejects.toMatchObject({
      code: "mms_unsupported",
    });
  });

  test("attaching someone else's upload", async () => {
    const { practice, vet, client } = await createScenario(stack);
    const { id } = await (await createStaff(stack, practice)).uploadMedia(await drawPetPhoto());
    await expect(vet.sendMessage(client, { mediaId: id })).rejects.toMatchObject({ status: 404 });
  });
});

test("the provider's media link expires", async () => {
  const { practice, vet } = await createScenario(stack);
  const url = buildProviderMediaUrl(
    practice.scope,
    (await vet.uploadMedia(await drawPetPhoto())).id,
  );
  expect((await fetch(url)).status).toBe(200);
  await stack.advanceClock(DAY_MS);
  expect((await fetch(url)).status).toBe(404);
});

test("cleanup deletes an upload that was never sent, and keeps one that was", async () => {
  const { vet, client } = await createScenario(stack);
  const orphan = await vet.uploadMedia(await drawPetPhoto());
  const message = await vet.sendMessage(client, {
    mediaId: (await vet.uploadMedia(await drawPetPhoto())).id,
  });
  await stack.advanceClock(3 * DAY_MS);
  await expect(vet.api.downloadMedia(`/api/media/${orphan.id}`)).rejects.toMatchObject({
    status: 404,
  });
  expect((await vet.api.downloadMedia(message.mediaUrl!)).byteLength).toBeGreaterThan(0);
});
