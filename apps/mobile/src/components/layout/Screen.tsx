import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";

interface ScreenProps {
  header: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  return <View className="gap-2 border-t border-hairline bg-card px-4 py-3">{children}</View>;
}

/** A fixed header, a scrolling body and an optional fixed footer. */
export function Screen({ header, footer, children }: ScreenProps): ReactElement {
  return (
    <View className="flex-1 bg-ground">
      {header}
      <ScrollView
        className="flex-1"
        contentContainerClassName="w-full max-w-3xl grow gap-3 self-center p-4"
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      >
        {children}
      </ScrollView>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </View>
  );
}
