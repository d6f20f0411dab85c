import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Rect } from "react-native-svg";
import { useColors } from "../../contexts/ThemeContext";
import type { DailyTotal } from "../../services/focus/statistics";
import { layout } from "../ui/layout";
import { Text } from "../ui/Text";

const CHART_HEIGHT = 68;
const EMPTY_BAR_HEIGHT = 3;
/** The part of its column that a bar fills. */
const BAR_WIDTH_FRACTION = 0.68;
/** Keeps a first short focus from filling the chart's height. */
const MIN_SCALE_SECONDS = 3600;
const DRAG_THRESHOLD = 8;

interface FocusChartProps {
  dailyTotals: DailyTotal[];
  selectedIndex: number;
  /** What a screen reader says for the selected day. */
  selectionLabel: string;
  onSelect: (index: number) => void;
}

/** A bar is narrower than a finger, so the whole chart is one control: tap it or slide along it. */
export function FocusChart({
  dailyTotals,
  selectedIndex,
  selectionLabel,
  onSelect,
}: FocusChartProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const lastIndex = dailyTotals.length - 1;
  const columnWidth = width / dailyTotals.length;
  const scaleSeconds = Math.max(MIN_SCALE_SECONDS, ...dailyTotals.map((day) => day.totalSeconds));

  function selectIndex(index: number) {
    const clampedIndex = Math.min(lastIndex, Math.max(0, index));
    if (clampedIndex !== selectedIndex) onSelect(clampedIndex);
  }

  const selectAtPoint = ({ x }: { x: number }) => selectIndex(Math.floor(x / columnWidth));
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(selectAtPoint),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(selectAtPoint),
  );

  function renderBar({ date, totalSeconds }: DailyTotal, index: number) {
    const height = Math.max(EMPTY_BAR_HEIGHT, (CHART_HEIGHT * totalSeconds) / scaleSeconds);
    const isSelected = index === selectedIndex;
    return (
      <Rect
        key={date}
        x={(index + (1 - BAR_WIDTH_FRACTION) / 2) * columnWidth}
        y={CHART_HEIGHT - height}
        width={columnWidth * BAR_WIDTH_FRACTION}
        height={height}
        rx={2.5}
        fill={isSelected || totalSeconds > 0 ? colors.accent : colors.outline}
        fillOpacity={isSelected ? 1 : 0.4}
      />
    );
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={t("focus.statistics.chart")}
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={selectedIndex}
        aria-valuetext={selectionLabel}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) =>
          selectIndex(selectedIndex + (nativeEvent.actionName === "increment" ? 1 : -1))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Svg width="100%" height={CHART_HEIGHT}>
          {dailyTotals.map(renderBar)}
        </Svg>
        {dailyTotals.every((day) => day.sessionCount === 0) && (
          <View style={[StyleSheet.absoluteFill, layout.center]}>
            <Text
              variant="caption"
              color="hint"
              maxFontSizeMultiplier={1.5}
              style={layout.centerText}
            >
              {t("focus.statistics.emptyChart")}
            </Text>
          </View>
        )}
      </View>
    </GestureDetector>
  );
}
