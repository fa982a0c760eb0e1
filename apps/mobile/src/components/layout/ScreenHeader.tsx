import { type Href, Link } from "expo-router";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { t } from "@/i18n";
import { goBack } from "@/services/navigation";

import { useLayout } from "./useLayout";

interface ScreenHeaderProps extends PropsWithChildren {
  title: string;
  subtitle?: ReactNode;
  /** Where Back leads when there is no history, as after a deep link. Omit it for no Back button. */
  parentHref?: Href;
  /** A screen that shows a list's selection needs no Back button while that list is beside it. */
  isListDetail?: boolean;
  titleHref?: Href;
}

/** `children` are the header's actions. */
export function ScreenHeader({
  title,
  subtitle,
  parentHref,
  isListDetail,
  titleHref,
  children,
}: ScreenHeaderProps): ReactElement {
  const { hasRail, hasListPane } = useLayout();
  const backHref = isListDetail && hasListPane ? undefined : parentHref;
  const heading = (
    <>
      <Text variant={hasRail ? "header" : "row"} role="heading" numberOfLines={1}>
        {title}
      </Text>
      {subtitle}
    </>
  );
  return (
    <View
      className={`min-h-[70px] flex-row items-center gap-2 border-b border-hairline bg-card py-2.5 pr-4 ${backHref ? "pl-1" : "pl-5"}`}
    >
      {backHref && (
        <IconButton
          icon="chevron-left"
          variant="plain"
          label={t("common.back")}
          onPress={() => goBack(backHref)}
        />
      )}
      {titleHref ? (
        <Link href={titleHref} push asChild>
          <Touchable className="min-h-11 flex-1 justify-center gap-0.5">{heading}</Touchable>
        </Link>
      ) : (
        <View className="flex-1 gap-0.5">{heading}</View>
      )}
      {children}
    </View>
  );
}
