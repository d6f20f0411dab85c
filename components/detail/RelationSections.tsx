import Plus from "lucide-react-native/icons/plus";
import Waypoints from "lucide-react-native/icons/waypoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { openTaskInGraph } from "../../hooks/graph/graphNavigation";
import type { DetailContent } from "../../services/editor/getDetailContent";
import type { RelationDirection, RelationPage } from "../../services/editor/taskRelations";
import { ListCard } from "../ui/Card";
import { ListRow } from "../ui/ListRow";
import { SectionTitle } from "../ui/SectionTitle";
import { TextButton } from "../ui/TextButton";
import { AddRelationSheet } from "./AddRelationSheet";
import { RelationRow } from "./RelationRow";

const DIRECTIONS = ["incoming", "outgoing"] as const;

interface RelationSectionProps {
  direction: RelationDirection;
  page: RelationPage;
  onShowMore: (direction: RelationDirection) => void;
}

function RelationSection({ direction, page, onShowMore }: RelationSectionProps) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const { relations, totalCount } = page;

  return (
    <View>
      <SectionTitle
        title={t(`detail.${direction}`)}
        count={totalCount}
        action={{
          label: t(isEditing ? "common.done" : "detail.manageRelations"),
          onPress: () => setIsEditing(!isEditing),
        }}
      />
      <ListCard>
        {relations.map((relation) => (
          <RelationRow
            key={JSON.stringify(relation.edge)}
            relation={relation}
            direction={direction}
            isEditing={isEditing}
          />
        ))}
        {totalCount > relations.length && (
          <TextButton label={t("common.showMore")} onPress={() => onShowMore(direction)} />
        )}
      </ListCard>
    </View>
  );
}

interface RelationSectionsProps extends Pick<RelationSectionProps, "onShowMore"> {
  content: DetailContent;
}

export function RelationSections({ content, onShowMore }: RelationSectionsProps) {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const taskId = content.task.id;
  const directions = DIRECTIONS.filter((direction) => content[direction].totalCount > 0);
  return (
    <>
      {directions.map((direction) => (
        <RelationSection
          key={direction}
          direction={direction}
          page={content[direction]}
          onShowMore={onShowMore}
        />
      ))}
      <View>
        {directions.length === 0 && <SectionTitle title={t("detail.relationsTitle")} />}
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
