import type { UseQueryResult } from "@tanstack/react-query";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "../../lib/getErrorMessage";
import { Button } from "../ui/Button";
import { StateMessage } from "../ui/StateMessage";
import { Skeleton } from "../ui/Skeleton";

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows the loading and error states of `query`, and `children` once it has data. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>) {
  const { t } = useTranslation();
  if (query.isPending) return <Skeleton />;
  if (query.isSuccess) return children(query.data);
  return (
    <StateMessage
      icon={TriangleAlert}
      iconColor="danger"
      title={t("common.errors.loadFailedTitle")}
      message={getErrorMessage(query.error, "common.errors.loadFailed")}
    >
      <Button label={t("common.retry")} onPress={() => query.refetch()} />
    </StateMessage>
  );
}
