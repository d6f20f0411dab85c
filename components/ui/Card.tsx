import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { RADIUS, SPACING } from "../../constants/design/tokens";
import { createStyleHook } from "../../contexts/ThemeContext";

interface CardProps extends ViewProps {
  isPadded?: boolean;
  /** Adds the shadow of a card that floats over other content. */
  isFloating?: boolean;
}

export function Card({ isPadded = true, isFloating, style, ...props }: CardProps) {
  const styles = useStyles();
  return (
    <View
      style={[styles.card, isPadded && styles.padded, isFloating && styles.floating, style]}
      {...props}
    />
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** Puts a divider between its children. */
export function DividedList({ children }: { children: ReactNode }) {
  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** A card of rows. */
export function ListCard({ children }: { children: ReactNode }) {
  return (
    <Card isPadded={false} style={useStyles().list}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    boxShadow: `0 1px 2px ${colors.shadow}`,
  },
  padded: { padding: SPACING.md },
  floating: { boxShadow: `0 6px 16px 2px ${colors.shadow}` },
  list: { paddingHorizontal: SPACING.md },
  divider: { height: 1, backgroundColor: colors.border },
}));
