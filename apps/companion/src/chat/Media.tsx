import { type ReactElement, useEffect, useEffectEvent, useState } from "react";

interface MediaProps {
  isPhoto: boolean;
  aspectRatio: number | null;
  /** Returns an object URL, which this component revokes. */
  loadUri: () => Promise<string>;
}

export function Media({ isPhoto, aspectRatio, loadUri }: MediaProps): ReactElement {
  const [uri, setUri] = useState<string>();
  const [hasFailed, setHasFailed] = useState(false);
  const startLoading = useEffectEvent(() => void loadUri().then(setUri, () => setHasFailed(true)));

  useEffect(() => {
    if (!hasFailed) startLoading();
  }, [hasFailed]);
  useEffect(() => () => void (uri && URL.revokeObjectURL(uri)), [uri]);

  if (hasFailed) {
    return (
      <button type="button" className="tinted" onClick={() => setHasFailed(false)}>
        {isPhoto ? "Load photo" : "Load voice message"}
      </button>
    );
  }
  if (!isPhoto) return <audio controls src={uri} aria-label="Voice message" />;
  return (
    <a
      className="photo"
      href={uri}
      target="_blank"
      rel="noreferrer"
      style={{ aspectRatio: aspectRatio ?? 1 }}
    >
      {uri && <img src={uri} alt="Photo" />}
    </a>
  );
}
