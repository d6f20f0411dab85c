import { useNavigation } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";

const openRowClosers = new Set<() => void>();

/** Covers a swiped row. It closes the row on a tap, when another opens, or when its screen is left. */
export function OpenRowCover({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const callOnClose = useEffectEvent(onClose);

  useEffect(() => navigation.addListener("blur", () => callOnClose()), [navigation]);
  useEffect(() => {
    const closeRow = () => callOnClose();
    for (const closeOtherRow of openRowClosers) closeOtherRow();
    openRowClosers.add(closeRow);
    return () => void openRowClosers.delete(closeRow);
  }, []);

  return (
    <Pressable
      role="button"
      aria-label={t("common.cancel")}
      onPress={onClose}
      style={StyleSheet.absoluteFill}
    />
  );
}
