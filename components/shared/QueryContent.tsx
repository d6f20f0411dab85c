import type { UseQueryResult } from "@tanstack/react-query";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getErrorMessage } from "../../lib/getErrorMessage";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { layout } from "../ui/layout";
import { Skeleton } from "../ui/Skeleton";
import { StateMessage } from "../ui/StateMessage";

/** Fills its parent with the error of `query`. */
export function QueryError({ query }: { query: UseQueryResult }) {
  const { t } = useTranslation();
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

function RefreshError({ query }: { query: UseQueryResult }) {
  const { t } = useTranslation();
  return (
    <View style={layout.listCard}>
      <Banner
        tone="danger"
        icon={TriangleAlert}
        message={t("common.errors.refreshFailed")}
        action={{ label: t("common.retry"), onPress: () => query.refetch() }}
      />
    </View>
  );
}

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/**
 * Shows the loading and error states of `query`, and `children` once it has data. They stay mounted
 * when a reload fails, because they can hold typed text.
 */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>) {
  if (query.isPending) return <Skeleton />;
  if (query.isLoadingError) return <QueryError query={query} />;
  return (
    <>
      {query.isRefetchError && <RefreshError query={query} />}
      {children(query.data)}
    </>
  );
}
