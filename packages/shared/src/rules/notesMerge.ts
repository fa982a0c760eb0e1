import { diff3Merge } from "node-diff3";

/** The diff is superlinear in the line count; longer notes are merged as a single conflict. */
const MAX_DIFF_LINES = 300;

function combineLines(remoteLines: string[], localLines: string[]): string[] {
  const knownLines = new Set(remoteLines);
  return [...remoteLines, ...localLines.filter((line) => !knownLines.has(line))];
}

/** Line-based three-way merge. Where both sides changed a line, both versions are kept. */
export function mergeNotes({
  base,
  local,
  remote,
}: Record<"base" | "local" | "remote", string>): string {
  if (remote === base || remote === local) return local;
  if (local === base) return remote;

  const baseLines = base.split("\n");
  const localLines = local.split("\n");
  const remoteLines = remote.split("\n");
  if (Math.max(baseLines.length, localLines.length, remoteLines.length) > MAX_DIFF_LINES) {
    return combineLines(remoteLines, localLines).join("\n");
  }
  return diff3Merge(remoteLines, baseLines, localLines)
    .flatMap(({ ok, conflict }) => (conflict ? combineLines(conflict.a, conflict.b) : (ok ?? [])))
    .join("\n");
}
