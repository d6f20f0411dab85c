import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { TaskDetail } from "../../services/tasks/getTask";
import { CompactTaskRow } from "../shared/CompactTaskRow";
import { Badge } from "../ui/Badge";
import { ListCard } from "../ui/Card";
import { SectionTitle } from "../ui/SectionTitle";

export function RelationSections({ detail: { predecessors, successors } }: { detail: TaskDetail }) {
  const { t } = useTranslation();
  return (
    <>
      {predecessors.length > 0 && (
        <View>
          <SectionTitle title={t("detail.incoming")} count={predecessors.length} />
          <ListCard>
            {predecessors.map((task) => (
              <CompactTaskRow
                key={task.id}
                task={task}
                trailing={
                  <Badge
                    tone={task.isDone ? "done" : "urgent"}
                    label={t(
                      task.isDone ? "detail.relations.waitedFor" : "detail.relations.waitsFor",
                    )}
                  />
                }
              />
            ))}
          </ListCard>
        </View>
      )}
      {successors.length > 0 && (
        <View>
          <SectionTitle title={t("detail.outgoing")} count={successors.length} />
          <ListCard>
            {successors.map((task) => (
              <CompactTaskRow
                key={task.id}
                task={task}
                trailing={<Badge tone="accent" label={t("detail.relations.unblocks")} />}
              />
            ))}
          </ListCard>
        </View>
      )}
    </>
  );
}
