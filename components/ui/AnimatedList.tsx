import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { Component, createRef } from "react";
import { LayoutAnimation } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { TRANSITION_DURATION_MS } from "../../constants/design/tokens";

const ROW_ANIMATION = LayoutAnimation.create(TRANSITION_DURATION_MS, "easeInEaseOut", "opacity");
/** A larger change, such as a new page or filter, is not animated. */
const MAX_ANIMATED_ROW_COUNT = 8;

interface Item {
  id: string;
}

interface AnimatedListProps<ListItem> extends FlashListProps<ListItem> {
  data: readonly ListItem[];
  /** The list scrolls to the top when this changes. */
  resetKey?: string;
}

function isSmallChange(previousItems: readonly Item[], items: readonly Item[]): boolean {
  const previousIds = previousItems.map((item) => item.id);
  const ids = items.map((item) => item.id);
  const changedCount = 2 * new Set([...previousIds, ...ids]).size - previousIds.length - ids.length;
  return previousIds.join() !== ids.join() && changedCount <= MAX_ANIMATED_ROW_COUNT;
}

type MotionListProps<ListItem> = AnimatedListProps<ListItem> & { isMotionReduced: boolean };

/** A class, because FlashList must be prepared before it renders the new rows, and no hook runs then. */
class MotionList<ListItem extends Item> extends Component<MotionListProps<ListItem>> {
  private readonly listRef = createRef<FlashListRef<ListItem>>();

  override shouldComponentUpdate({ data, isMotionReduced }: MotionListProps<ListItem>) {
    if (!isMotionReduced && isSmallChange(this.props.data, data)) {
      this.listRef.current?.prepareForLayoutAnimationRender();
      LayoutAnimation.configureNext(ROW_ANIMATION);
    }
    return true;
  }

  override componentDidUpdate({ resetKey }: MotionListProps<ListItem>) {
    if (resetKey !== this.props.resetKey) this.listRef.current?.scrollToTop({ animated: false });
  }

  override render() {
    const { resetKey: _resetKey, isMotionReduced: _isMotionReduced, ...listProps } = this.props;
    return (
      <FlashList
        ref={this.listRef}
        keyExtractor={(item) => item.id}
        onEndReachedThreshold={1}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        {...listProps}
      />
    );
  }
}

/** A recycling list whose rows animate in, out and to their new positions. */
export function AnimatedList<ListItem extends Item>(props: AnimatedListProps<ListItem>) {
  return <MotionList {...props} isMotionReduced={useReducedMotion()} />;
}
