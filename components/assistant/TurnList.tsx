import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useCallback, useEffect, useRef, useState } from "react";
import { StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from "react-native";
import { SCREEN_MARGIN, SPACING } from "../../constants/design/tokens";
import type { PendingTurn } from "../../hooks/assistant/useChat";
import type { ChatTurn } from "../../types/assistant";
import { layout } from "../ui/layout";
import { PendingTurnView, type PendingTurnActions } from "./PendingTurnView";
import type { SplitDraft } from "./SplitCard";
import { TurnView } from "./TurnView";

/** Within this distance of the end, the list follows new content. */
const FOLLOW_DISTANCE = 32;

interface TurnListProps extends PendingTurnActions {
  conversationId: string;
  turns: ChatTurn[];
  pendingTurn: PendingTurn | null;
}

export function TurnList({ conversationId, turns, pendingTurn, ...pendingActions }: TurnListProps) {
  const listRef = useRef<FlashListRef<ChatTurn | PendingTurn>>(null);
  const scrollStateRef = useRef({ offset: 0, isFollowing: true });
  // The list recycles its rows, so their edits are kept here.
  const [splitDrafts, setSplitDrafts] = useState<Record<string, SplitDraft>>({});
  const changeSplitDraft = useCallback((turnId: string, draft: SplitDraft) => {
    setSplitDrafts((drafts) => ({ ...drafts, [turnId]: draft }));
  }, []);

  const pendingTurnId = pendingTurn?.id;
  const isPendingTurnStored = turns.some((turn) => turn.id === pendingTurnId);
  useEffect(() => {
    if (!pendingTurnId) return;
    scrollStateRef.current.isFollowing = true;
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, [pendingTurnId]);

  function followContent() {
    if (!scrollStateRef.current.isFollowing) return;
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  /** Scrolling up stops the following, and reaching the end resumes it. */
  function trackScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const { offset, isFollowing } = scrollStateRef.current;
    const isAtEnd =
      contentSize.height - layoutMeasurement.height - contentOffset.y < FOLLOW_DISTANCE;
    scrollStateRef.current = {
      offset: contentOffset.y,
      isFollowing: isAtEnd || (isFollowing && contentOffset.y >= offset),
    };
  }

  return (
    <View style={layout.fill} onLayout={followContent}>
      <FlashList
        ref={listRef}
        data={pendingTurn && !isPendingTurnStored ? [...turns, pendingTurn] : turns}
        keyExtractor={(turn) => turn.id}
        renderItem={({ item: turn }) => (
          <View key={turn.id} style={styles.turn}>
            {"request" in turn ? (
              <PendingTurnView turn={turn} {...pendingActions} />
            ) : (
              <TurnView
                conversationId={conversationId}
                turn={turn}
                splitDraft={splitDrafts[turn.id]}
                onChangeSplitDraft={changeSplitDraft}
              />
            )}
          </View>
        )}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        onContentSizeChange={followContent}
        onScroll={trackScroll}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  turn: { paddingVertical: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
});
