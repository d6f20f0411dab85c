import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import { StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from "react-native";
import { SCREEN_MARGIN, SPACING } from "../../constants/design/tokens";
import type { PendingTurn } from "../../hooks/assistant/useChat";
import type { ChatTurn } from "../../types/assistant";
import { layout } from "../ui/layout";
import { PendingTurnView, type PendingTurnActions } from "./PendingTurnView";
import { TurnView } from "./TurnView";

/** Within this distance of the end, the list scrolls to new content. */
const AUTO_SCROLL_THRESHOLD = 32;

interface TurnListProps extends PendingTurnActions {
  conversationId: string;
  turns: ChatTurn[];
  pendingTurn: PendingTurn | null;
}

export function TurnList({ conversationId, turns, pendingTurn, ...pendingActions }: TurnListProps) {
  const listRef = useRef<FlashListRef<ChatTurn | PendingTurn>>(null);
  const scrollStateRef = useRef({ offset: 0, shouldAutoScroll: true });

  const pendingTurnId = pendingTurn?.id;
  const isPendingTurnStored = turns.some((turn) => turn.id === pendingTurnId);
  useEffect(() => {
    if (!pendingTurnId) return;
    scrollStateRef.current.shouldAutoScroll = true;
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, [pendingTurnId]);

  function applyAutoScroll() {
    if (!scrollStateRef.current.shouldAutoScroll) return;
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  /** Scrolling up disables auto-scroll, and reaching the end enables it. */
  function trackScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const { offset, shouldAutoScroll } = scrollStateRef.current;
    const isAtEnd =
      contentSize.height - layoutMeasurement.height - contentOffset.y < AUTO_SCROLL_THRESHOLD;
    scrollStateRef.current = {
      offset: contentOffset.y,
      shouldAutoScroll: isAtEnd || (shouldAutoScroll && contentOffset.y >= offset),
    };
  }

  return (
    <View style={layout.fill} onLayout={applyAutoScroll}>
      <FlashList
        ref={listRef}
        data={pendingTurn && !isPendingTurnStored ? [...turns, pendingTurn] : turns}
        keyExtractor={(turn) => turn.id}
        renderItem={({ item: turn }) => (
          // The key resets the state of a recycled row.
          <View key={turn.id} style={styles.turn}>
            {"request" in turn ? (
              <PendingTurnView turn={turn} {...pendingActions} />
            ) : (
              <TurnView conversationId={conversationId} turn={turn} />
            )}
          </View>
        )}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        onContentSizeChange={applyAutoScroll}
        onScroll={trackScroll}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  turn: { paddingVertical: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
});
