import { ErrorBoundary } from "@sentry/react-native";
import { hide as hideSplashScreen } from "expo-splash-screen";
import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { t } from "@/i18n";

/** `onLeave` runs before rendering again, to get away from a screen that would crash once more. */
export function CrashBoundary({
  onLeave,
  children,
}: PropsWithChildren<{ onLeave?: () => void }>): ReactElement {
  return (
    <ErrorBoundary
      onError={hideSplashScreen}
      fallback={({ resetError }) => (
        <View className="flex-1 bg-ground">
          <EmptyState
            icon="alert-circle-outline"
            tone="danger"
            title={t("crash.title")}
            text={t("crash.text")}
          >
            <Button
              label={onLeave ? t("crash.backToInbox") : t("common.tryAgain")}
              onPress={() => {
                onLeave?.();
                resetError();
              }}
            />
          </EmptyState>
        </View>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
