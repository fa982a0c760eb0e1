/** Runs in the page. At the app's 720p, the six streams of a three-person call saturate two cores. */
export function limitCameraResolution(): void {
  if (!isSecureContext) return;
  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = ({ audio, video } = {}) =>
    getUserMedia({
      audio,
      video: typeof video === "object" ? { ...video, width: 320, height: 180 } : video,
    });
}
