import { type InboxFilter, inboxFilterSchema } from "@longlead/shared/schemas/conversations";
import { type ReactElement, useDeferredValue, useState } from "react";
import { ScrollView } from "react-native";

import { ChoiceGroup } from "@/components/forms/ChoiceGroup";
import { SearchField } from "@/components/forms/SearchField";
import { PagedList } from "@/components/layout/PagedList";
import { EmptyState } from "@/components/ui/EmptyState";
import { TakeCallsPrompt } from "@/features/calls/TakeCallsPrompt";
import { ListPane } from "@/features/frame/ListPane";
import { t } from "@/i18n";
import { useLocation, useOpenFromList } from "@/services/navigation";

import { ConversationRow } from "./ConversationRow";
import { useConversations, useUnreadCount } from "./queries";

export function InboxList(): ReactElement {
  const [filter, setFilter] = useState<InboxFilter>("all");
  const [searchText, setSearchText] = useState("");
  const conversations = useConversations(filter, useDeferredValue(searchText.trim()));
  const unreadCount = useUnreadCount();
  const { selectedId } = useLocation();
  const openFromList = useOpenFromList();

  const filterChoices = inboxFilterSchema.options.map((value) => ({
    value,
    label:
      value === "unread" && unreadCount > 0
        ? t("inbox.unreadFilter", { total: unreadCount })
        : t(`inbox.filters.${value}`),
  }));

  return (
    <ListPane
      title={t("sections.inbox")}
      action={{ icon: "plus", label: t("clients.add"), href: "/clients/new" }}
      controls={
        <>
          <SearchField value={searchText} onChange={setSearchText} />
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            className="-mx-4"
            contentContainerClassName="px-4"
            keyboardShouldPersistTaps="handled"
          >
            <ChoiceGroup
              label={t("common.filter")}
              choices={filterChoices}
              value={filter}
              onChange={setFilter}
            />
          </ScrollView>
          <TakeCallsPrompt />
        </>
      }
    >
      <PagedList
        key={filter}
        {...conversations}
        emptyState={
          searchText ? (
            <EmptyState icon="magnify" text={t("inbox.noMatches")} />
          ) : (
            <EmptyState icon="inbox-outline" text={t(`inbox.empty.${filter}`)} />
          )
        }
        renderRow={(conversation) => (
          <ConversationRow
            conversation={conversation}
            isSelected={conversation.id === selectedId}
            onOpen={openFromList}
          />
        )}
      />
    </ListPane>
  );
}
