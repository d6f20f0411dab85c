import Calendar from "lucide-react-native/icons/calendar";
import CircleMinus from "lucide-react-native/icons/circle-minus";
import Hash from "lucide-react-native/icons/hash";
import Link from "lucide-react-native/icons/link";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Tone } from "../../constants/design/tokens";
import { useDates } from "../../contexts/DateContext";
import { openDate, openTag } from "../../hooks/editor/noteNavigation";
import { useRunAction } from "../../hooks/useRunAction";
import type { Messages } from "../../locales/types";
import { deleteRelation } from "../../services/editor/relations";
import type { RelationDirection, TaskRelation } from "../../services/editor/taskRelations";
import { CompactTaskRow } from "../shared/CompactTaskRow";
import { Badge } from "../ui/Badge";
import { IconButton } from "../ui/IconButton";
import { layout } from "../ui/layout";
import { ListRow, type ListRowProps } from "../ui/ListRow";

type RelationLabel = keyof Messages["detail"]["relations"];

const LABEL_TONES: Partial<Record<RelationLabel, Tone>> = {
  waitsFor: "urgent",
  waitedFor: "done",
  unblocks: "accent",
};

function getRelationLabel(
  { edge, isBlocking }: TaskRelation,
  direction: RelationDirection,
): RelationLabel {
  const isIncoming = direction === "incoming";
  if (edge.kind === "tag" || edge.kind === "dateMention") return edge.kind;
  if (edge.kind === "reference") return isIncoming ? "linkedFrom" : "linksTo";
  if (edge.kind === "log") return isIncoming ? "loggedIn" : "logLinksTo";
  if (!isIncoming) return "unblocks";
  return isBlocking ? "waitsFor" : "waitedFor";
}

interface RelationRowProps {
  relation: TaskRelation;
  direction: RelationDirection;
  /** Shows the button that removes the relation. */
  isEditing: boolean;
}

export function RelationRow({ relation, direction, isEditing }: RelationRowProps) {
  const { t } = useTranslation();
  const { formatShortDate } = useDates();
  const { runAction } = useRunAction();
  const { edge, task } = relation;
  const labelKey = getRelationLabel(relation, direction);
  const label = t(`detail.relations.${labelKey}`);

  function getTargetProps(): ListRowProps {
    if (edge.kind === "tag")
      return { icon: Hash, title: edge.tagPath, onPress: () => openTag(edge.tagPath) };
    if (edge.kind === "dateMention") {
      return {
        icon: Calendar,
        title: formatShortDate(edge.toDate),
        onPress: () => openDate(edge.toDate),
      };
    }
    const title = task?.title ?? "";
    if (edge.kind === "dependency" || task?.isDone) return { title };
    return { title, icon: edge.kind === "log" ? NotebookPen : Link };
  }

  const badge = (
    <View style={styles.badge}>
      <Badge tone={LABEL_TONES[labelKey]} label={label} />
    </View>
  );
  const rowProps = {
    ...getTargetProps(),
    ...(isEditing ? { subtitle: label } : { trailing: badge }),
  };
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        {task ? (
          <CompactTaskRow task={task} {...rowProps} />
        ) : (
          <ListRow iconColor="hint" {...rowProps} />
        )}
      </View>
      {isEditing && (
        <IconButton
          variant="plain"
          color="danger"
          icon={CircleMinus}
          label={t("common.removeItem", { label: `${label}: ${rowProps.title}` })}
          onPress={() =>
            runAction((context) => deleteRelation(context, edge), {
              successMessage: t("detail.relationRemoved"),
            })
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ badge: { maxWidth: "45%" } });
