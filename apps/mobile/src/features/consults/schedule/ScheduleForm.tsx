import { zodResolver } from "@hookform/resolvers/zod";
import { sessionsApi } from "@longlead/shared/api/sessions";
import { formatFullDateTime } from "@longlead/shared/format/time";
import type { Client } from "@longlead/shared/schemas/clients";
import { type Session, SESSION_DURATIONS_MIN } from "@longlead/shared/schemas/sessions";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useForm, useWatch } from "react-hook-form";

import { ChoiceField } from "@/components/forms/ChoiceGroup";
import { useSubmit } from "@/components/forms/useSubmit";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { t } from "@/i18n";
import { useRequestId } from "@/services/useRequestId";
import { useMembership, useWorkspace } from "@/services/workspace/hooks";

import { ClashNotice } from "./ClashNotice";
import { PatientFields } from "./PatientFields";
import { getScheduleValues, scheduleFormSchema, type ScheduleValues } from "./scheduleFormSchema";
import { TimeFields } from "./TimeFields";

export function ScheduleForm({
  session,
  initialClient,
}: {
  session?: Session;
  initialClient?: Client;
}): ReactElement {
  const { api, cache } = useWorkspace();
  const membership = useMembership();
  const runWithRequestId = useRequestId();
  const [defaultValues] = useState(() => getScheduleValues(session, initialClient, membership));
  const form = useForm<ScheduleValues>({
    defaultValues,
    resolver: zodResolver(scheduleFormSchema),
  });
  const [scheduledAt, durationMin, hostId, clientId] = useWatch({
    control: form.control,
    name: ["scheduledAt", "durationMin", "hostId", "clientId"],
  });

  const { submitForm, isSubmitting } = useSubmit(form, async (body) => {
    const saved = session
      ? await api.sendRequest(sessionsApi.updateSession, { id: session.id, body })
      : await runWithRequestId(JSON.stringify(body), (id) =>
          api.sendRequest(sessionsApi.createSession, { body: { ...body, id } }),
        );
    cache.storeChanges({ sessions: [saved] });
    router.dismissTo(`/video/${saved.id}`);
  });
  // The form is long, so its first error is repeated beside the button.
  const firstError = Object.values(form.formState.errors)[0]?.message;

  return (
    <Screen
      header={
        <ScreenHeader
          title={session ? t("schedule.reschedule") : t("schedule.title")}
          parentHref="/video"
        />
      }
      footer={
        <>
          {firstError !== undefined && (
            <Notice tone="danger" title={t("common.notSaved")} text={firstError} />
          )}
          {scheduledAt !== "" && (
            <>
              <ClashNotice
                booking={{ id: session?.id, scheduledAt, durationMin, hostId, clientId }}
              />
              <Text variant="label" className="text-center">
                {formatFullDateTime(scheduledAt, membership.practice.timezone)}
              </Text>
            </>
          )}
          <Button
            label={session ? t("common.save") : t("schedule.submit")}
            isBusy={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <PatientFields form={form} isFixed={session !== undefined} />
      <TimeFields form={form} />
      <Card>
        <ChoiceField
          label={t("record.duration")}
          choices={SESSION_DURATIONS_MIN.map((minutes) => ({
            value: minutes,
            label: t("common.minutes", { minutes }),
          }))}
          value={durationMin}
          onChange={(value) => form.setValue("durationMin", value)}
        />
        <ChoiceField
          label={t("schedule.host")}
          choices={membership.colleagues.map(({ id, displayName }) => ({
            value: id,
            label: displayName,
          }))}
          value={hostId}
          onChange={(value) => form.setValue("hostId", value)}
        />
      </Card>
    </Screen>
  );
}
