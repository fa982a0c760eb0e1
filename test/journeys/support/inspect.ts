import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";

import { expect, type Page, test } from "@playwright/test";
import type axe from "axe-core";

const AXE_SOURCE = readFileSync(
  createRequire(import.meta.url).resolve("axe-core/axe.min.js"),
  "utf8",
);

/** Lists text that extends past the window's edge, unless a horizontal scroller holds it. */
function findOverflowingText(): string[] {
  const isInScroller = (element: Element | null): boolean =>
    element !== null &&
    (getComputedStyle(element).overflowX === "auto" || isInScroller(element.parentElement));
  return [...document.querySelectorAll("body *")]
    .filter(
      (element) =>
        element.children.length === 0 &&
        element.textContent.trim() &&
        element.checkVisibility({ visibilityProperty: true }) &&
        !isInScroller(element),
    )
    .filter(
      (element) =>
        element.getBoundingClientRect().right > innerWidth + 1 ||
        element.getBoundingClientRect().left < -1,
    )
    .map((element) => element.textContent);
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(AXE_SOURCE);
  const violations = await page.evaluate<axe.Result[]>(
    "axe.run({ resultTypes: ['violations'], selectors: false }).then((result) => result.violations)",
  );
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(
        (node) => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, "").slice(0, 160)}`,
      ),
    );
}

/** Runs axe and the overflow check. With SCREENSHOT_DIRECTORY set, it also saves a screenshot. */
export async function inspectScreen(page: Page, name: string): Promise<void> {
  // Polling lets a fade-in finish, during which the contrast is too low.
  await expect
    .configure({ soft: true })
    .poll(() => findSeriousViolations(page), { message: `axe: ${name}` })
    .toEqual([]);
  expect.soft(await page.evaluate(findOverflowingText), `overflow: ${name}`).toEqual([]);
  const directory = process.env.SCREENSHOT_DIRECTORY;
  if (directory)
    await page.screenshot({ path: join(directory, test.info().titlePath[1]!, `${name}.png`) });
}

/** Runs in the page. A browser has no system text size, so this scales each text as a device would. */
export function enlargeText(): void {
  const scaledElements = new WeakSet<Element>();
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[style*="Figtree"]')) {
      if (scaledElements.has(element)) continue;
      scaledElements.add(element);
      // These controls cap their own scaling on a device.
      const factor =
        element.closest('[role="tab"], [role="radio"]') || parseFloat(element.style.fontSize) > 20
          ? 1.2
          : 1.5;
      element.style.fontSize = `${parseFloat(element.style.fontSize) * factor}px`;
      element.style.lineHeight = "1.3";
    }
  }).observe(document, { childList: true, subtree: true });
}
