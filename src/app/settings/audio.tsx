import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AudioStorageList } from "@/src/lib/components/audio-storage/audio-storage-list";
import { DeletionDialog } from "@/src/lib/components/audio-storage/deletion-dialog";
import { StackHeader } from "@/src/lib/components/headers";
import { QueryView } from "@/src/lib/components/query-view";
import { Screen } from "@/src/lib/components/screen";
import { useAudioStorage } from "@/src/lib/hooks/settings/use-audio-storage";

export default function ManageAudioRoute(): ReactNode {
  const { t } = useTranslation();
  const controls = useAudioStorage();
  const { query, pendingDeletion } = controls;
  return (
    <Screen
      header={<StackHeader title={t("settings.pages.audio")} />}
      isScrollable={!query.isSuccess}
    >
      <QueryView query={query}>
        {(data) => <AudioStorageList {...data} controls={controls} />}
      </QueryView>
      {pendingDeletion && (
        <DeletionDialog
          deletion={pendingDeletion}
          isBusy={controls.isBusy}
          hasFailed={controls.hasFailed}
          onConfirm={controls.confirmDeletion}
          onCancel={controls.cancelDeletion}
        />
      )}
    </Screen>
  );
}
