import { expect, type Page } from "@playwright/test";

const CONNECT_TIMEOUT_MS = 60_000;

declare global {
  interface Window {
    probes: {
      peerConnections: RTCPeerConnection[];
      tracks: MediaStreamTrack[];
      wakeLocks: WakeLockSentinel[];
      notifications: Notification[];
    };
  }
}

/** Runs in the page before the app, and records the real objects that the browser hands out. */
export function installProbes(): void {
  if (!isSecureContext) return;
  const probes: Window["probes"] = {
    peerConnections: [],
    tracks: [],
    wakeLocks: [],
    notifications: [],
  };
  window.probes = probes;

  function recordInstances<Constructor extends new (...args: any[]) => object>(
    constructor: Constructor,
    instances: object[],
  ): Constructor {
    return new Proxy(constructor, {
      construct(Target, args) {
        instances.push(new Target(...args));
        return instances.at(-1)!;
      },
      get: (target, name) => Reflect.get(target, name),
    });
  }
  window.RTCPeerConnection = recordInstances(RTCPeerConnection, probes.peerConnections);
  window.Notification = recordInstances(Notification, probes.notifications);

  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (constraints) => {
    const stream = await getUserMedia(constraints);
    probes.tracks.push(...stream.getTracks());
    return stream;
  };
  const requestWakeLock = navigator.wakeLock.request.bind(navigator.wakeLock);
  navigator.wakeLock.request = async (type) => {
    probes.wakeLocks.push(await requestWakeLock(type));
    return probes.wakeLocks.at(-1)!;
  };
}

export function countLiveTracks(page: Page): Promise<number> {
  return page.evaluate(
    () => window.probes.tracks.filter((track) => track.readyState === "live").length,
  );
}

export function isScreenKeptAwake(page: Page): Promise<boolean> {
  return page.evaluate(() => window.probes.wakeLocks.some((lock) => !lock.released));
}

/** Frame counters also rise for a disabled track, so this looks at the pixels. */
export async function expectMovingPicture(page: Page, personName: string): Promise<void> {
  const tile = page.getByLabel(`Video of ${personName}`);
  await expect(tile).toBeAttached({ timeout: CONNECT_TIMEOUT_MS });
  const sumPixels = () =>
    tile.evaluate((video: HTMLVideoElement) => {
      const context = new OffscreenCanvas(160, 90).getContext("2d")!;
      context.drawImage(video, 0, 0, 160, 90);
      return context
        .getImageData(0, 0, 160, 90)
        .data.reduce((sum, value, index) => (index % 4 === 3 ? sum : sum + value), 0);
    });
  const seenSums = new Set<number>();
  await expect
    .poll(async () => [...seenSums.add(await sumPixels())].filter((sum) => sum > 100_000).length, {
      intervals: [200],
      timeout: CONNECT_TIMEOUT_MS,
    })
    .toBeGreaterThanOrEqual(2);
}

/** The audio energy received so far on each open connection. */
export function readAudioEnergies(page: Page): Promise<number[]> {
  return page.evaluate(() =>
    Promise.all(
      window.probes.peerConnections
        .filter((connection) => connection.signalingState !== "closed")
        .map(
          async (connection) =>
            [...(await connection.getStats()).values()].find(
              (entry) => entry.type === "inbound-rtp" && entry.kind === "audio",
            )?.totalAudioEnergy ?? 0,
        ),
    ),
  );
}

export async function expectPictureAndSound(page: Page, ...personNames: string[]): Promise<void> {
  for (const name of personNames) await expectMovingPicture(page, name);
  const initialEnergies = await readAudioEnergies(page);
  await expect
    .poll(
      async () =>
        (await readAudioEnergies(page)).map((energy, index) => energy > initialEnergies[index]!),
      { timeout: CONNECT_TIMEOUT_MS },
    )
    .toEqual(personNames.map(() => true));
}
