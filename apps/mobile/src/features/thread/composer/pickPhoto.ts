import { MAX_PHOTO_EDGE_PIXELS, MAX_UPLOAD_BYTES } from "@longlead/shared/limits";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { t } from "@/i18n";
import { UserFacingError } from "@/services/errors";
import { explainDeniedPermission } from "@/services/permissions";
import { askToChoose } from "@/stores/feedback";

import type { CapturedMedia } from "./useDraft";

const JPEG_QUALITY = 0.85;

/** Shrinking before the upload matters on a weak signal, and it turns HEIC into JPEG. */
async function shrinkPhoto({
  uri,
  width,
  height,
}: ImagePicker.ImagePickerAsset): Promise<CapturedMedia> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_PHOTO_EDGE_PIXELS) {
    context.resize(
      width > height ? { width: MAX_PHOTO_EDGE_PIXELS } : { height: MAX_PHOTO_EDGE_PIXELS },
    );
  }
  const photo = await (
    await context.renderAsync()
  ).saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return {
    uri: photo.uri,
    mediaType: "image",
    aspectRatio: photo.width / photo.height,
    durationSec: null,
  };
}

function rejectAsUnreadable(cause: unknown): Promise<never> {
  return Promise.reject(new UserFacingError(t("composer.unreadablePhoto"), { cause }));
}

/** Returns the result of a picker that outlived the app, if there is one. */
export async function recoverPhoto(): Promise<CapturedMedia | null> {
  const result = await ImagePicker.getPendingResultAsync();
  const asset = result && "assets" in result ? result.assets?.[0] : undefined;
  return asset ? shrinkPhoto(asset).catch(rejectAsUnreadable) : null;
}

/** Returns null when the member cancels. */
export async function pickPhoto(isCameraAvailable: boolean): Promise<CapturedMedia | null> {
  const source = isCameraAvailable
    ? await askToChoose({
        title: t("composer.addPhoto"),
        choices: [
          { value: "camera", icon: "camera-outline", label: t("composer.takePhoto") },
          { value: "library", icon: "image-outline", label: t("composer.choosePhoto") },
        ],
      })
    : "library";
  if (!source) return null;
  if (source === "camera" && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    await explainDeniedPermission(t("permissions.cameraDenied"));
    return null;
  }

  const launchPicker =
    source === "camera" ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const asset = (await launchPicker({ mediaTypes: "images" }).catch(rejectAsUnreadable))
    .assets?.[0];
  if (!asset) return null;
  if ((asset.fileSize ?? 0) > MAX_UPLOAD_BYTES)
    throw new UserFacingError(t("composer.photoTooLarge", { megabytes: MAX_UPLOAD_BYTES / 1e6 }));
  return shrinkPhoto(asset).catch(rejectAsUnreadable);
}
