import { formatClientName, formatPetNames } from "@longlead/shared/format/names";
import {
  formatPartialPhoneNumber,
  formatPhoneNumber,
  parsePhoneInput,
} from "@longlead/shared/format/phone";
import type { Client } from "@longlead/shared/schemas/clients";
import { fontSizes } from "@longlead/shared/theme/tokens";
import { type ReactElement, useState } from "react";
import { TextInput, View } from "react-native";

import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { useClients } from "@/features/clients/queries";
import { DetailOfflineNotice } from "@/features/outbox/OfflineNotice";
import { MobileDialog } from "@/features/settings/MobileDialog";
import { t } from "@/i18n";
import { useIsOffline, useMembership, useRecord } from "@/services/workspace/hooks";
import { fontFamilies, useColors } from "@/theme/theme";

import { CallerIdCard } from "./CallerIdCard";
import { Keypad } from "./Keypad";
import { usePlaceCall } from "./usePlaceCall";

const toDigits = (text: string): string => text.normalize("NFKC").replace(/[^\d+]/g, "");

function describeOwner(client: Client): string {
  const name = formatClientName(client);
  return client.pets.length > 0
    ? t("calls.clientWithPets", { name, pets: formatPetNames(client) })
    : name;
}

function NumberInput({
  digits,
  onChange,
}: {
  digits: string;
  onChange: (digits: string) => void;
}): ReactElement {
  const { country } = useMembership().practice;
  const formattedNumber = formatPartialPhoneNumber(digits, country);

  function editNumber(text: string): void {
    // Deleting only a bracket would bring it straight back, so the digit before it goes too.
    const hasDeletedPunctuation =
      text === formattedNumber.slice(0, -1) && toDigits(text) === digits;
    onChange(hasDeletedPunctuation ? digits.slice(0, -1) : toDigits(text));
  }

  const colors = useColors();
  return (
    <TextInput
      aria-label={t("calls.number")}
      placeholder={t("calls.number")}
      placeholderTextColor={colors.quiet}
      inputMode="none"
      value={formattedNumber}
      onChangeText={editNumber}
      maxFontSizeMultiplier={1}
      className="min-h-11 min-w-0 rounded-field text-center"
      style={{
        fontFamily: fontFamilies.heavy,
        fontSize: fontSizes.display,
        color: colors.heading,
        outlineColor: colors.accent,
      }}
    />
  );
}

/** Starts with the number of the client or of the logged call, and otherwise empty. */
export function DialerScreen({
  clientId,
  callId,
}: {
  clientId?: string;
  callId?: string;
}): ReactElement {
  const { country } = useMembership().practice;
  const isOffline = useIsOffline();
  const { identity, needsMobile, isPending, placeCall } = usePlaceCall();
  const [initialClient] = useRecord("clients", clientId);
  const [initialCall] = useRecord("calls", callId);
  const [editedDigits, setDigits] = useState<string | null>(null);
  const [isMobileDialogOpen, setIsMobileDialogOpen] = useState(false);

  const digits =
    editedDigits ??
    toDigits(
      formatPhoneNumber(initialClient?.mobileE164 ?? initialCall?.remoteE164 ?? "", country),
    );
  const e164 = parsePhoneInput(digits, country);
  const client = useClients(e164 ?? "").items.find(
    ({ mobileE164, isUnknown }) => mobileE164 === e164 && !isUnknown,
  );

  return (
    <Screen
      header={<ScreenHeader title={t("calls.title")} parentHref="/calls" />}
      footer={
        <Button
          label={t("calls.call")}
          icon="phone-outline"
          variant="accent"
          isDisabled={isOffline || !digits}
          isBusy={isPending}
          onPress={() => (needsMobile ? setIsMobileDialogOpen(true) : placeCall(digits))}
        />
      }
    >
      <DetailOfflineNotice />
      <View className="w-full max-w-[400px] grow gap-3 self-center">
        <View>
          <NumberInput digits={digits} onChange={setDigits} />
          <Text variant="meta" numberOfLines={2} className="min-h-5 text-center">
            {client && describeOwner(client)}
          </Text>
        </View>
        <CallerIdCard
          identity={identity}
          caption={
            client ? t("calls.clientWillSee", { name: client.firstName }) : t("calls.theyWillSee")
          }
        />
        <Keypad digits={digits} onChange={setDigits} />
        <Text variant="meta" className="text-center">
          {t(`calls.routeHint.${identity.route}`)}
        </Text>
      </View>
      {isMobileDialogOpen && <MobileDialog onClose={() => setIsMobileDialogOpen(false)} />}
    </Screen>
  );
}
