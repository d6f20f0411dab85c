import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Info from "lucide-react-native/icons/info";
import Share from "lucide-react-native/icons/share";
import Unlink from "lucide-react-native/icons/unlink";
import { useTranslation } from "react-i18next";
import { useExportFlow } from "../../hooks/spreadsheet/useExportFlow";
import { useAccountQuery } from "../../hooks/useAccountQuery";
import { countActiveTasks } from "../../services/accounts/accountUsage";
import type { ExportResult } from "../../services/spreadsheet/exportSpreadsheet";
import type { ExportedFile } from "../../types/spreadsheet";
import { QueryContent } from "../shared/QueryContent";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { ListCard } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { ListRow } from "../ui/ListRow";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";
import { ExampleFileRow } from "./ExampleFileRow";
import { ProgressFooter } from "./ProgressFooter";

interface ExportedFilesProps extends ExportResult {
  openedUris: readonly string[];
  onShare: (file: ExportedFile) => unknown;
}

function ExportedFiles({ files, brokenLinkCount, openedUris, onShare }: ExportedFilesProps) {
  const { t } = useTranslation();
  const isSplit = files.length > 1;

  function describeFile({ taskCount, uri }: ExportedFile): string {
    const countText = t("spreadsheet.export.taskCount", { count: taskCount });
    return isSplit && openedUris.includes(uri)
      ? `${countText} · ${t("spreadsheet.export.opened")}`
      : countText;
  }

  return (
    <>
      <Text color="secondary">{t("spreadsheet.export.ready")}</Text>
      {isSplit && <Banner icon={Info} message={t("spreadsheet.export.split")} />}
      {brokenLinkCount > 0 && (
        <Banner
          icon={Unlink}
          tone="urgent"
          message={t("spreadsheet.export.brokenLinks", { count: brokenLinkCount })}
        />
      )}
      <ListCard>
        {files.map((file) => (
          <ListRow
            key={file.uri}
            icon={FileSpreadsheet}
            iconColor="done"
            title={file.fileName}
            subtitle={describeFile(file)}
            trailing={<Icon icon={Share} size={18} color="accent" />}
            onPress={() => onShare(file)}
          />
        ))}
      </ListCard>
    </>
  );
}

export function ExportSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { result, openedUris, progressFraction, exportTasks, shareFile } = useExportFlow();
  const countQuery = useAccountQuery(["exportTaskCount"], countActiveTasks);
  const isExporting = progressFraction !== null && !result;

  function renderFooter() {
    if (isExporting)
      return (
        <ProgressFooter label={t("spreadsheet.export.progress")} fraction={progressFraction} />
      );
    if (result) return <Button label={t("common.done")} onPress={onClose} style={layout.grow} />;
    if (!countQuery.data) return null;
    const label = t("spreadsheet.export.confirm", { count: countQuery.data });
    return <Button label={label} onPress={exportTasks} style={layout.grow} />;
  }

  return (
    <Sheet
      title={t("spreadsheet.export.title")}
      onClose={() => !isExporting && onClose()}
      footer={renderFooter()}
    >
      {result ? (
        <ExportedFiles {...result} openedUris={openedUris} onShare={shareFile} />
      ) : (
        <QueryContent query={countQuery}>
          {(taskCount) => (
            <>
              <Text color="secondary">
                {t(taskCount > 0 ? "spreadsheet.export.message" : "spreadsheet.export.empty")}
              </Text>
              <ListCard>
                <ExampleFileRow />
              </ListCard>
            </>
          )}
        </QueryContent>
      )}
    </Sheet>
  );
}
