import Armchair from "lucide-react-native/icons/armchair";
import Coffee from "lucide-react-native/icons/coffee";
import Timer from "lucide-react-native/icons/timer";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { DEFAULT_PHASE_MINUTES, PHASE_MINUTE_RANGES } from "../../constants/focus";
import { usePhaseMinutes } from "../../hooks/focus/focusQueries";
import { goBack } from "../../hooks/navigation";
import { useRunAction } from "../../hooks/useRunAction";
import { updatePhaseMinutes } from "../../services/focus/timer";
import { FOCUS_PHASES, type PhaseMinutes } from "../../types/focus";
import { QueryContent } from "../shared/QueryContent";
import { Button } from "../ui/Button";
import { ListCard } from "../ui/Card";
import { Screen, ScreenScrollView } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { SectionTitle } from "../ui/SectionTitle";
import { StepperRow } from "../ui/StepperRow";
import { Text } from "../ui/Text";

const PHASE_ICONS = { focus: Timer, shortBreak: Coffee, longBreak: Armchair };

function PhaseMinutesForm({ phaseMinutes }: { phaseMinutes: PhaseMinutes }) {
  const { t } = useTranslation();
  const { runAction } = useRunAction();
  const saveChanges = (changes: Partial<PhaseMinutes>) =>
    runAction((context) => updatePhaseMinutes(context, changes));
  const isChanged = FOCUS_PHASES.some(
    (phase) => phaseMinutes[phase] !== DEFAULT_PHASE_MINUTES[phase],
  );

  return (
    <ScreenScrollView>
      <View>
        <SectionTitle title={t("focus.settings.lengths")} />
        <ListCard>
          {FOCUS_PHASES.map((phase) => (
            <StepperRow
              key={phase}
              icon={PHASE_ICONS[phase]}
              title={t(`focus.phases.${phase}`)}
              value={phaseMinutes[phase]}
              {...PHASE_MINUTE_RANGES[phase]}
              onChange={(minutes) => saveChanges({ [phase]: minutes })}
            />
          ))}
        </ListCard>
      </View>
      <Text variant="caption" color="hint">
        {t("focus.settings.note")}
      </Text>
      {isChanged && (
        <Button
          variant="secondary"
          label={t("focus.settings.reset")}
          onPress={() => saveChanges(DEFAULT_PHASE_MINUTES)}
        />
      )}
    </ScreenScrollView>
  );
}

export function FocusSettingsScreen() {
  const { t } = useTranslation();
  const minutesQuery = usePhaseMinutes();
  return (
    <Screen>
      <ScreenHeader title={t("focus.settings.title")} onBack={goBack} />
      <QueryContent query={minutesQuery}>
        {(phaseMinutes) => <PhaseMinutesForm phaseMinutes={phaseMinutes} />}
      </QueryContent>
    </Screen>
  );
}
