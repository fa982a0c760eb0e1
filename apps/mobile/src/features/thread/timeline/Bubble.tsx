import { splitLinks } from "@longlead/shared/format/links";
import type { Channel } from "@longlead/shared/schemas/messages";
import { type ExternalPathString, Link } from "expo-router";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Tag } from "@/components/ui/Tag";
import { Text } from "@/components/ui/Text";
import { t } from "@/i18n";

interface BubbleProps extends PropsWithChildren {
  isOutgoing: boolean;
  channel: Channel;
  body: string | null;
  media: ReactNode;
}

function renderLinkedText(body: string): ReactNode[] {
  return splitLinks(body).map(({ text, href }, index) =>
    href ? (
      <Link
        key={index}
        href={href as ExternalPathString}
        target="_blank"
        rel="noreferrer"
        style={{ textDecorationLine: "underline" }}
      >
        {text}
      </Link>
    ) : (
      text
    ),
  );
}

/** `children` follow the channel tag in the line below the bubble. */
export function Bubble({ isOutgoing, channel, body, media, children }: BubbleProps): ReactElement {
  return (
    <View className={`gap-1 ${isOutgoing ? "items-end" : "items-start"}`}>
      <View
        className={`max-w-[84%] overflow-hidden rounded-bubble border ${isOutgoing ? "rounded-br-md border-primary bg-primary" : "rounded-bl-md border-hairline bg-card"}`}
      >
        {media}
        {body ? (
          <Text
            selectable
            color={isOutgoing ? "onPrimary" : "ink"}
            className={`px-3.5 py-2.5 ${media ? "max-w-[280px]" : "max-w-[520px]"}`}
          >
            {renderLinkedText(body)}
          </Text>
        ) : null}
      </View>
      <View
        className={`max-w-full flex-row flex-wrap items-center gap-1.5 ${isOutgoing ? "justify-end" : ""}`}
      >
        {channel === "app" ? (
          <Tag tone="accent" label={t("thread.appTag")} />
        ) : (
          <Tag label={t("thread.smsTag")} />
        )}
        {children}
      </View>
    </View>
  );
}
