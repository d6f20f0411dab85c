import FileInput from "lucide-react-native/icons/file-input";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import ListChecks from "lucide-react-native/icons/list-checks";
import SquareCheckBig from "lucide-react-native/icons/square-check-big";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RADIUS, SPACING } from "../../constants/design/tokens";
import { createStyleHook } from "../../contexts/ThemeContext";
import { goBack } from "../../hooks/navigation";
import { useImportFlow } from "../../hooks/spreadsheet/useImportFlow";
import { Button } from "../ui/Button";
import { Card, ListCard } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { ListRow } from "../ui/ListRow";
import { Screen, ScreenScrollView } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { SectionTitle } from "../ui/SectionTitle";
import { Text } from "../ui/Text";
import { ExampleFileRow } from "./ExampleFileRow";
import { ImportStepSheet } from "./ImportStepSheet";

const SOURCES = [
  { source: "spreadsheet", icon: FileSpreadsheet },
  { source: "todoist", icon: ListChecks },
  { source: "tickTick", icon: SquareCheckBig },
] as const;

export function ImportScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const flow = useImportFlow();

  return (
    <Screen>
      <ScreenHeader title={t("spreadsheet.import.title")} onBack={goBack} />
      <ScreenScrollView>
        <Card style={styles.introduction}>
          <View style={[layout.center, styles.iconTile]}>
            <Icon icon={FileInput} size={28} color="accent" />
          </View>
          <Text variant="heading" style={layout.centerText}>
            {t("spreadsheet.import.heading")}
          </Text>
          <Text color="secondary" style={layout.centerText}>
            {t("spreadsheet.import.message")}
          </Text>
          <Button
            label={t("spreadsheet.import.chooseFile")}
            onPress={flow.chooseFile}
            style={styles.button}
          />
          <Text variant="caption" color="hint" style={layout.centerText}>
            {t("spreadsheet.import.limits")}
          </Text>
        </Card>
        <View>
          <SectionTitle title={t("spreadsheet.sources.title")} />
          <ListCard>
            {SOURCES.map(({ source, icon }) => (
              <ListRow
                key={source}
                icon={icon}
                title={t(`spreadsheet.sources.${source}`)}
                subtitle={t(`spreadsheet.sources.${source}Hint`)}
              />
            ))}
          </ListCard>
        </View>
        <ListCard>
          <ExampleFileRow />
        </ListCard>
      </ScreenScrollView>
      <ImportStepSheet flow={flow} />
    </Screen>
  );
}

const useStyles = createStyleHook((colors) => ({
  introduction: { gap: SPACING.sm, padding: SPACING.lg },
  iconTile: {
    alignSelf: "center",
    width: 60,
    height: 60,
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.accentTint,
  },
  button: { marginTop: SPACING.sm },
}));
