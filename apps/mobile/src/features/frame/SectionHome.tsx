import type { ReactElement } from "react";

import { useLayout } from "@/components/layout/useLayout";
import { EmptyState } from "@/components/ui/EmptyState";
import { t } from "@/i18n";

import { type ListSection, SECTION_LISTS } from "./sectionLists";

export function SectionHome({ section }: { section: ListSection }): ReactElement {
  const { List, placeholderIcon } = SECTION_LISTS[section];
  return useLayout().hasListPane ? (
    <EmptyState icon={placeholderIcon} text={t(`placeholders.${section}`)} />
  ) : (
    <List />
  );
}
