import type { LucideIcon } from "lucide-react-native";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Flag from "lucide-react-native/icons/flag";
import Hash from "lucide-react-native/icons/hash";
import Shapes from "lucide-react-native/icons/shapes";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, SPACING } from "../../constants/design/tokens";
import { useBulkActions } from "../../hooks/bulk/useBulkActions";
import type { TaskSelection } from "../../hooks/bulk/useTaskSelection";
import { RescheduleSheet } from "../shared/RescheduleSheet";
import { TagPickerSheet } from "../shared/TagPickerSheet";
import { CategorySheet, PrioritySheet } from "../shared/TaskOptionSheets";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { useAnnouncement } from "../ui/useAnnouncement";
import { useBackButton } from "../ui/useBackButton";
import { useDockedPanelStyle } from "../ui/useDockedPanelStyle";
import { DueDateSheet } from "./DueDateSheet";

interface ActionButtonProps {
  icon: LucideIcon;
  label: string;
  isDestructive?: boolean;
  onPress: () => unknown;
}

function ActionButton({ icon, label, isDestructive, onPress }: ActionButtonProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={[layout.center, styles.action]}>
      <Icon icon={icon} color={isDestructive ? "danger" : "accent"} />
      <Text variant="badge" color={isDestructive ? "danger" : "text"} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Takes the one-line entry's position while tasks are selected. */
export function BulkActionBar({ selection }: { selection: TaskSelection }) {
  const { t } = useTranslation();
  const panelStyle = useDockedPanelStyle();
  const actions = useBulkActions(selection);
  const [sheetName, setSheetName] = useState<"date" | "priority" | "category" | "tag" | null>(null);
  const count = selection.selectedIds.size;
  const sheetProps = {
    subtitle: t("bulk.taskCount", { count }),
    onClose: () => setSheetName(null),
  };
  useBackButton(selection.clearSelection);
  useAnnouncement(t("bulk.selectedCount", { count }));

  function addTag(path: string) {
    setSheetName(null);
    return actions.addTag(path);
  }

  return (
    <View role="toolbar" style={[panelStyle, styles.bar]}>
      <ActionButton
        icon={CircleCheck}
        label={t("tasks.actions.complete")}
        onPress={actions.completeSelection}
      />
      <ActionButton
        icon={CalendarClock}
        label={t("bulk.date")}
        onPress={() => setSheetName("date")}
      />
      <ActionButton
        icon={Flag}
        label={t("tasks.priority")}
        onPress={() => setSheetName("priority")}
      />
      <ActionButton
        icon={Shapes}
        label={t("tasks.category")}
        onPress={() => setSheetName("category")}
      />
      <ActionButton icon={Hash} label={t("bulk.tag.action")} onPress={() => setSheetName("tag")} />
      <ActionButton
        isDestructive
        icon={Trash}
        label={t("common.delete")}
        onPress={actions.deleteSelection}
      />
      {sheetName === "date" && <DueDateSheet onSelect={actions.setDueDate} {...sheetProps} />}
      {sheetName === "priority" && <PrioritySheet onSelect={actions.setPriority} {...sheetProps} />}
      {sheetName === "category" && <CategorySheet onSelect={actions.setCategory} {...sheetProps} />}
      {sheetName === "tag" && (
        <TagPickerSheet
          title={t("bulk.tag.title")}
          selectedPaths={[]}
          canCreate
          onToggleTag={addTag}
          {...sheetProps}
        />
      )}
      {actions.reschedulePrompt && <RescheduleSheet {...actions.reschedulePrompt} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", flexWrap: "wrap", paddingHorizontal: SPACING.sm },
  action: { flexGrow: 1, minWidth: MIN_TOUCH_SIZE, minHeight: 58, gap: SPACING.xs },
});
