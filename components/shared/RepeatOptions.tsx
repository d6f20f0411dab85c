import Repeat from "lucide-react-native/icons/repeat";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MAX_REPEAT_INTERVAL } from "../../constants/limits";
import { useDates } from "../../contexts/DateContext";
import { WEEKDAYS_FROM_MONDAY } from "../../lib/dates/calendarDate";
import { describeRepeat } from "../../lib/tasks/describeSchedule";
import type { Schedule } from "../../types/tasks";
import { ListCard } from "../ui/Card";
import { SectionTitle } from "../ui/SectionTitle";
import { SegmentedControl } from "../ui/SegmentedControl";
import { StepperRow } from "../ui/StepperRow";

interface RepeatOptionsProps {
  /** A resolved schedule of a repeating kind. */
  schedule: Schedule;
  onChange: (changes: Partial<Schedule>) => void;
}

export function RepeatOptions({ schedule, onChange }: RepeatOptionsProps) {
  const { t } = useTranslation();
  const dates = useDates();
  if (schedule.scheduleKind === "weekdays") return null;

  return (
    <>
      {schedule.scheduleKind === "weekly" && (
        <View>
          <SectionTitle title={t("tasks.schedule.weekday")} />
          <SegmentedControl
            options={WEEKDAYS_FROM_MONDAY.map((value) => ({
              value,
              label: dates.formatWeekday(value),
            }))}
            selectedValue={schedule.repeatWeekday}
            onSelect={(repeatWeekday) => onChange({ repeatWeekday })}
          />
        </View>
      )}
      <ListCard>
        <StepperRow
          icon={Repeat}
          title={t("tasks.schedule.interval")}
          subtitle={describeRepeat(schedule, t, dates) ?? undefined}
          value={schedule.repeatInterval}
          min={1}
          max={MAX_REPEAT_INTERVAL}
          onChange={(repeatInterval) => onChange({ repeatInterval })}
        />
      </ListCard>
    </>
  );
}
