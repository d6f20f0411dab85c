import Plus from "lucide-react-native/icons/plus";
import Waypoints from "lucide-react-native/icons/waypoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PAGE_SIZE } from "../../constants/limits";
import { INITIAL_SECTION_ROW_COUNT, useTaskRelations } from "../../hooks/editor/noteQueries";
import { openTaskInGraph } from "../../hooks/graph/graphNavigation";
import type { RelationDirection } from "../../services/editor/taskRelations";
import { ListCard } from "../ui/Card";
import { ListRow } from "../ui/ListRow";
import { SectionTitle } from "../ui/SectionTitle";
import { TextButton } from "../ui/TextButton";
import { AddRelationSheet } from "./AddRelationSheet";
import { RelationRow } from "./RelationRow";
import { SectionError } from "./SectionError";

function RelationSection({ taskId, direction }: { taskId: string; direction: RelationDirection }) {
  const { t } = useTranslation();
  const [rowLimit, setRowLimit] = useState(INITIAL_SECTION_ROW_COUNT);
  const [isEditing, setIsEditing] = useState(false);
  const { data, isError, refetch } = useTaskRelations(taskId, direction, rowLimit);
  if (isError) return <SectionError onRetry={refetch} />;
  if (!data?.totalCount) return null;

  return (
    <View>
      <SectionTitle
        title={t(`detail.${direction}`)}
        count={data.totalCount}
        action={{
          label: t(isEditing ? "common.done" : "detail.manageRelations"),
          onPress: () => setIsEditing(!isEditing),
        }}
      />
      <ListCard>
        {data.relations.map((relation) => (
          <RelationRow
            key={JSON.stringify(relation.edge)}
            relation={relation}
            direction={direction}
            isEditing={isEditing}
          />
        ))}
        {data.totalCount > rowLimit && (
          <TextButton
            label={t("common.showMore")}
            onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
          />
        )}
      </ListCard>
    </View>
  );
}

export function RelationSections({ taskId }: { taskId: string }) {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const hasRelations = [
    useTaskRelations(taskId, "incoming", INITIAL_SECTION_ROW_COUNT),
    useTaskRelations(taskId, "outgoing", INITIAL_SECTION_ROW_COUNT),
  ].some((query) => query.data?.totalCount);
  return (
    <>
      <RelationSection taskId={taskId} direction="incoming" />
      <RelationSection taskId={taskId} direction="outgoing" />
      <View>
        {!hasRelations && <SectionTitle title={t("detail.relationsTitle")} />}
        <ListCard>
          <ListRow
            icon={Plus}
            iconColor="accent"
            titleColor="hint"
            title={t("detail.addRelation")}
            onPress={() => setIsAdding(true)}
          />
          <ListRow
            hasChevron
            icon={Waypoints}
            iconColor="accent"
            title={t("graph.showInGraph")}
            onPress={() => openTaskInGraph(taskId)}
          />
        </ListCard>
      </View>
      {isAdding && <AddRelationSheet taskId={taskId} onClose={() => setIsAdding(false)} />}
    </>
  );
}
