import { memo, useDeferredValue, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { SPACING, TRANSITION_DURATION_MS } from "../../constants/design/tokens";
import { useDates } from "../../contexts/DateContext";
import { useMonthCounts } from "../../hooks/calendar/calendarQueries";
import { addMonths, countMonthsBetween, getMonthStart } from "../../lib/dates/calendarDate";
import type { CalendarDate } from "../../types/dates";
import { MonthGrid, MonthHeader } from "../shared/MonthGrid";
import { Card } from "../ui/Card";
import { TextButton } from "../ui/TextButton";

/** The month of page index 0. */
const ORIGIN_MONTH = "2000-01-01";
const PAN_THRESHOLD = 10;
/** A released swipe counts as if it went on for this long. */
const PROJECTION_SECONDS = 0.2;
/** The fraction of a page that a swipe must cover to change the month. */
const PAGE_CHANGE_FRACTION = 0.3;
const SNAP_CONFIG = { duration: TRANSITION_DURATION_MS };

interface MonthPageProps {
  pageIndex: number;
  /** The fractional page index that is in view. */
  position: SharedValue<number>;
  pageWidth: SharedValue<number>;
  /** Null on the pages beside the current one. */
  selectedDate: CalendarDate | null;
  onSelectDate: (date: CalendarDate) => void;
}

const MonthPage = memo(function MonthPage(props: MonthPageProps) {
  const { pageIndex, position, pageWidth, ...gridProps } = props;
  const month = addMonths(ORIGIN_MONTH, pageIndex);
  const countsQuery = useMonthCounts(month);
  const isLoaded = useDeferredValue(!countsQuery.isPending);
  const isAdjacent = gridProps.selectedDate === null;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (pageIndex - position.get()) * pageWidth.get() }],
  }));
  // A page that is out of view waits for its counts, so that it renders once.
  if (isAdjacent && !isLoaded) return null;

  return (
    <Animated.View
      aria-hidden={isAdjacent}
      style={[styles.page, isAdjacent && styles.adjacentPage, slideStyle]}
    >
      <MonthGrid month={month} countsByDate={countsQuery.data?.countsByDate ?? {}} {...gridProps} />
    </Animated.View>
  );
});

interface MonthPagerProps {
  selectedDate: CalendarDate;
  onSelectDate: (date: CalendarDate) => void;
}

/** The grid of the month of `selectedDate`. A swipe selects a day in the month beside it. */
export function MonthPager({ selectedDate, onSelectDate }: MonthPagerProps) {
  const { t } = useTranslation();
  const { today } = useDates();
  const currentIndex = countMonthsBetween(ORIGIN_MONTH, selectedDate);
  const position = useSharedValue(currentIndex);
  const pageWidth = useSharedValue(useWindowDimensions().width);
  // A page that is new and out of view mounts in a later render, so it never delays the current one.
  const deferredIndex = useDeferredValue(currentIndex, Infinity);
  const pageIndexes = [currentIndex - 1, currentIndex, currentIndex + 1].filter(
    (pageIndex) => pageIndex === currentIndex || Math.abs(pageIndex - deferredIndex) <= 1,
  );

  useEffect(() => {
    // Only the adjacent pages exist, so a longer jump slides in from one of them.
    const distance = position.get() - currentIndex;
    if (Math.abs(distance) > 1) position.set(currentIndex + Math.sign(distance));
    position.set(withTiming(currentIndex, SNAP_CONFIG));
  }, [currentIndex, position]);

  function selectMonth(month: CalendarDate) {
    onSelectDate(month === getMonthStart(today) ? today : month);
  }

  function selectPage(pageIndex: number) {
    selectMonth(addMonths(ORIGIN_MONTH, pageIndex));
  }

  const swipeGesture = Gesture.Pan()
    .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
    .failOffsetY([-PAN_THRESHOLD, PAN_THRESHOLD])
    .onChange((event) => position.set(position.get() - event.changeX / pageWidth.get()))
    .onEnd((event, isReleased) => {
      const distance = event.translationX + event.velocityX * PROJECTION_SECONDS;
      const isPageChange =
        isReleased && Math.abs(distance) > pageWidth.get() * PAGE_CHANGE_FRACTION;
      const targetIndex = isPageChange ? currentIndex - Math.sign(distance) : currentIndex;
      position.set(withTiming(targetIndex, SNAP_CONFIG));
      if (isPageChange) scheduleOnRN(selectPage, targetIndex);
    });

  return (
    <Card isPadded={false}>
      <View style={styles.header}>
        <MonthHeader month={getMonthStart(selectedDate)} onChangeMonth={selectMonth}>
          <TextButton label={t("dates.today")} onPress={() => onSelectDate(today)} />
        </MonthHeader>
      </View>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View
          collapsable={false}
          onLayout={({ nativeEvent }) => pageWidth.set(nativeEvent.layout.width)}
          style={styles.viewport}
        >
          {pageIndexes.map((pageIndex) => (
            <MonthPage
              key={pageIndex}
              pageIndex={pageIndex}
              position={position}
              pageWidth={pageWidth}
              selectedDate={pageIndex === currentIndex ? selectedDate : null}
              onSelectDate={onSelectDate}
            />
          ))}
        </View>
      </GestureDetector>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 2, paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  viewport: { overflow: "hidden" },
  page: { width: "100%", paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
  adjacentPage: { position: "absolute", top: 0, pointerEvents: "none" },
});
