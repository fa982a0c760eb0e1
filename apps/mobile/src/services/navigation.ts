import { type Href, router, usePathname } from "expo-router";
import { useCallback } from "react";

export const SECTION_NAMES = ["inbox", "clients", "video", "calls", "settings"] as const;
export type SectionName = (typeof SECTION_NAMES)[number];

interface Location {
  /** Undefined in a consult, which fills the window. */
  section: SectionName | undefined;
  /** The path segment after the section: a record's id or a form's name. */
  selectedId: string | undefined;
}

export function useLocation(): Location {
  const [, firstSegment, selectedId] = usePathname().split("/");
  return { section: SECTION_NAMES.find((name) => name === firstSegment), selectedId };
}

export function openSection(section: SectionName): void {
  router.dismissTo(`/${section}`);
}

export function goBack(parentHref: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(parentHref);
}

/** Opens a screen from a list. Beside the list, it replaces the current selection. */
export function useOpenFromList(): (href: Href) => void {
  const hasSelection = useLocation().selectedId !== undefined;
  return useCallback(
    (href) => (hasSelection ? router.replace(href) : router.push(href)),
    [hasSelection],
  );
}
