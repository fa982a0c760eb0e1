import { formatInitials } from "@longlead/shared/format/names";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { BrandMark } from "@/components/ui/BrandMark";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useUnreadCount } from "@/features/inbox/queries";
import { StatusPill } from "@/features/outbox/StatusPill";
import { t } from "@/i18n";
import { openSection, SECTION_NAMES, type SectionName, useLocation } from "@/services/navigation";
import { useMembership } from "@/services/workspace/hooks";

const SECTION_ICONS: Record<SectionName, IconName> = {
  inbox: "inbox-outline",
  clients: "account-multiple-outline",
  video: "video-outline",
  calls: "phone-outline",
  settings: "cog-outline",
};

function SectionTabs({ className }: { className: string }): ReactElement {
  const { section: activeSection } = useLocation();
  const hasUnread = useUnreadCount() > 0;
  return (
    <View role="tablist" className={className}>
      {SECTION_NAMES.map((section) => {
        const isActive = section === activeSection;
        return (
          <Touchable
            key={section}
            role="tab"
            aria-selected={isActive}
            onPress={() => openSection(section)}
            className="grow items-center gap-0.5 py-2"
          >
            <View
              className={`h-9 w-14 items-center justify-center rounded-field ${isActive ? "bg-accentTint" : "bg-card"}`}
            >
              <Icon
                name={SECTION_ICONS[section]}
                size={24}
                color={isActive ? "accentInk" : "quiet"}
              />
              {section === "inbox" && hasUnread && !isActive && (
                <View className="absolute right-3 top-1 h-2.5 w-2.5 rounded-full bg-accent" />
              )}
            </View>
            <Text
              variant="label"
              color={isActive ? "heading" : "quiet"}
              maxFontSizeMultiplier={1.2}
            >
              {t(`sections.${section}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function SectionBar(): ReactElement {
  return <SectionTabs className="flex-row border-t border-hairline bg-card px-1 py-1" />;
}

export function SectionRail(): ReactElement {
  const { member, practice } = useMembership();
  const initials = formatInitials(member.displayName);
  return (
    <View role="navigation" className="w-[92px] border-r border-hairline bg-card">
      <ScrollView
        contentContainerClassName="grow items-center gap-4 px-1 py-5"
        showsVerticalScrollIndicator={false}
      >
        <BrandMark size={46} />
        <SectionTabs className="self-stretch" />
        <View className="grow" />
        <StatusPill />
        <Touchable
          aria-label={t("settings.signedInAs", {
            initials,
            member: member.displayName,
            practice: practice.name,
          })}
          onPress={() => openSection("settings")}
          className="h-[46px] w-[46px] items-center justify-center rounded-field bg-accentTint"
        >
          <Text variant="row" color="accentInk" maxFontSizeMultiplier={1.2}>
            {initials}
          </Text>
        </Touchable>
      </ScrollView>
    </View>
  );
}
