import type { PropsWithChildren, ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { BrandMark } from "@/components/ui/BrandMark";
import { Text } from "@/components/ui/Text";

export function WelcomeFrame({
  title,
  text,
  children,
}: PropsWithChildren<{ title: string; text: string }>): ReactElement {
  return (
    <SafeAreaView role="main" style={{ flex: 1 }}>
      <ScrollView contentContainerClassName="w-full max-w-md grow justify-center gap-3 self-center p-5">
        <View className="items-center gap-2 pb-4">
          <BrandMark size={76} />
          <Text
            variant="display"
            role="heading"
            className="pt-2 text-center"
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
          <Text color="quiet" className="text-center">
            {text}
          </Text>
        </View>
        {children}
      </ScrollView>
    </SafeAreaView>
  );
}
