import Calendar from "lucide-react-native/icons/calendar";
import Hash from "lucide-react-native/icons/hash";
import ListChecks from "lucide-react-native/icons/list-checks";
import Repeat from "lucide-react-native/icons/repeat";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { useDates } from "../../contexts/DateContext";
import type { CaptureEntry } from "../../hooks/capture/useCaptureEntry";
import { useCaptureParser } from "../../hooks/capture/useCaptureParser";
import { buildCaptureFields } from "../../lib/capture/captureFields";
import { describeSchedule } from "../../lib/tasks/describeSchedule";
import { isRepeatKind, resolveSchedule } from "../../lib/tasks/schedule";
import { DEFAULT_TASK_INPUT } from "../../lib/tasks/taskInput";
import { Chip, ChipScroller } from "../ui/Chip";
import { Dot } from "../ui/Dot";
import type { CaptureSheetName } from "./CaptureSheet";

interface CaptureChipsProps {
  entry: CaptureEntry;
  onOpenSheet: (name: CaptureSheetName) => void;
}

/** The new task's values. A chip for a value from the text dismisses it; any other changes it. */
export function CaptureChips({ entry, onOpenSheet }: CaptureChipsProps) {
  const { t } = useTranslation();
  const dates = useDates();
  const parseText = useCaptureParser();
  const { lines, defaults } = entry;
  const parsed = lines.length > 1 ? undefined : parseText(lines[0] ?? "", entry.dismissedPhrases);
  const input = {
    ...DEFAULT_TASK_INPUT,
    ...(parsed ? buildCaptureFields(parsed, defaults) : defaults),
  };

  function getChipProps(
    fieldName: string,
    label: string,
    phrases: string[] | undefined,
    onPress: () => void,
  ) {
    const description = `${fieldName}: ${label}`;
    if (!phrases?.length) return { label, accessibilityLabel: description, onPress };
    return {
      label,
      accessibilityLabel: t("capture.dismissChip", { label: description }),
      isSelected: true,
      trailingIcon: X,
      onPress: () => entry.dismissPhrases(phrases),
    };
  }

  function getTagChipProps(path: string) {
    const fieldName = t("tags.filterLabel");
    const phrases = parsed?.phrases.tags[parsed.tags.indexOf(path)];
    const chipProps = getChipProps(fieldName, path, phrases, () =>
      entry.pickFields({ tags: defaults.tags?.filter((otherPath) => otherPath !== path) }),
    );
    if (phrases) return chipProps;
    const accessibilityLabel = t("common.removeItem", { label: chipProps.accessibilityLabel });
    return { ...chipProps, accessibilityLabel };
  }

  return (
    <ChipScroller>
      {lines.length > 1 && (
        <Chip
          isSelected
          icon={ListChecks}
          label={t("capture.lines.title", { count: lines.length })}
          onPress={() => onOpenSheet("lines")}
        />
      )}
      <Chip
        icon={isRepeatKind(input.scheduleKind) ? Repeat : Calendar}
        {...getChipProps(
          t("tasks.schedule.title"),
          describeSchedule(resolveSchedule(input, dates.today), t, dates),
          parsed?.phrases.schedule,
          () => onOpenSheet("schedule"),
        )}
      />
      {input.tags.map((path) => (
        <Chip key={path} icon={Hash} trailingIcon={X} {...getTagChipProps(path)} />
      ))}
      <Chip
        leading={<Dot color={input.priority} />}
        {...getChipProps(
          t("tasks.priority"),
          t(`tasks.priorities.${input.priority}`),
          parsed?.phrases.priority,
          () => onOpenSheet("priority"),
        )}
      />
      <Chip
        {...getChipProps(
          t("tasks.category"),
          t(`tasks.categories.${input.category}`),
          undefined,
          () => onOpenSheet("category"),
        )}
      />
    </ChipScroller>
  );
}
