import { replaceEqualDeep } from "@tanstack/react-query";

/** A comparison for `memo` by value, because a reload returns new objects for unchanged rows. */
export function hasEqualProps<Props>(previous: Props, next: Props): boolean {
  return replaceEqualDeep(previous, next) === previous;
}
