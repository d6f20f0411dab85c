import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import CircleMinus from "lucide-react-native/icons/circle-minus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDates } from "../../contexts/DateContext";
import { useRunAction } from "../../hooks/useRunAction";
import { getErrorMessage } from "../../lib/getErrorMessage";
import { describeRelation } from "../../lib/graph/descriptions";
import { listPossibleRelations, toRelationEdge } from "../../lib/graph/nodes";
import { createRelation, deleteRelation } from "../../services/editor/relations";
import type { GraphNode, NodeRelation } from "../../types/graph";
import { Button } from "../ui/Button";
import { DividedList } from "../ui/Card";
import { FieldError } from "../ui/FieldError";
import { layout } from "../ui/layout";
import { ListRow } from "../ui/ListRow";
import { MenuSheet } from "../ui/MenuSheet";
import { Sheet } from "../ui/Sheet";
import { EdgeSample } from "./GraphLegend";

interface RelationKindSheetProps {
  from: GraphNode;
  to: GraphNode;
  onClose: () => void;
}

/** Offers the kinds that can join two nodes. A refusal keeps the sheet open for another choice. */
export function RelationKindSheet({ from, to, onClose }: RelationKindSheetProps) {
  const { t } = useTranslation();
  const dates = useDates();
  const { runAction } = useRunAction();
  const [isReversed, setIsReversed] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const relations = isReversed ? listPossibleRelations(to, from) : listPossibleRelations(from, to);

  function addRelation(relation: NodeRelation) {
    return runAction((context) => createRelation(context, toRelationEdge(relation)), {
      successMessage: t("detail.relationAdded"),
      onSuccess: onClose,
      onError: (error) => setErrorMessage(getErrorMessage(error)),
    });
  }

  function reverseDirection() {
    setErrorMessage(undefined);
    setIsReversed(!isReversed);
  }

  return (
    <Sheet
      title={t("detail.addRelation")}
      onClose={onClose}
      header={errorMessage ? <FieldError message={errorMessage} /> : undefined}
      footer={
        from.kind === to.kind && (
          <Button
            variant="secondary"
            icon={ArrowLeftRight}
            label={t("graph.swapDirection")}
            onPress={reverseDirection}
            style={layout.grow}
          />
        )
      }
    >
      <DividedList>
        {relations.map((relation) => (
          <ListRow
            key={relation.kind}
            leading={<EdgeSample kind={relation.kind} />}
            title={t(`graph.kinds.${relation.kind}`)}
            subtitle={describeRelation(relation, t, dates)}
            onPress={() => addRelation(relation)}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}

export function EdgeSheet({ relation, onClose }: { relation: NodeRelation; onClose: () => void }) {
  const { t } = useTranslation();
  const dates = useDates();
  const { runAction } = useRunAction();
  const canComeFromText = relation.kind !== "dependency" && relation.kind !== "parentChild";

  function removeRelation() {
    return runAction((context) => deleteRelation(context, toRelationEdge(relation)), {
      successMessage: t("detail.relationRemoved"),
    });
  }

  return (
    <MenuSheet
      title={t(`graph.kinds.${relation.kind}`)}
      subtitle={describeRelation(relation, t, dates)}
      items={[
        {
          title: t("graph.removeRelation"),
          subtitle: canComeFromText ? t("graph.removeHint") : undefined,
          icon: CircleMinus,
          isDestructive: true,
          onPress: removeRelation,
        },
      ]}
      onClose={onClose}
    />
  );
}
