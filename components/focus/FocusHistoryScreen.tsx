import { FlashList } from "@shopify/flash-list";
import Timer from "lucide-react-native/icons/timer";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "../../constants/design/tokens";
import { useFocusHistory } from "../../hooks/focus/focusQueries";
import { goBack, openTab } from "../../hooks/navigation";
import { useRowLimit } from "../../hooks/useRowLimit";
import { QueryContent } from "../shared/QueryContent";
import { Button } from "../ui/Button";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { StateMessage } from "../ui/StateMessage";
import { FocusDaySection } from "./FocusDaySection";

export function FocusHistoryScreen() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { rowLimit, loadNextPage } = useRowLimit();
  const historyQuery = useFocusHistory(rowLimit);

  return (
    <Screen>
      <ScreenHeader title={t("focus.history.title")} onBack={goBack} />
      <QueryContent query={historyQuery}>
        {({ days, hasMore }) =>
          days.length > 0 ? (
            <FlashList
              data={days}
              keyExtractor={(day) => day.date}
              renderItem={({ item }) => <FocusDaySection day={item} />}
              onEndReached={hasMore ? loadNextPage : undefined}
              onEndReachedThreshold={1}
              contentContainerStyle={{ paddingBottom: bottom + SPACING.lg }}
            />
          ) : (
            <StateMessage
              icon={Timer}
              title={t("focus.history.emptyTitle")}
              message={t("focus.history.emptyMessage")}
            >
              <Button label={t("focus.openTimer")} onPress={() => openTab("/focus")} />
            </StateMessage>
          )
        }
      </QueryContent>
    </Screen>
  );
}
