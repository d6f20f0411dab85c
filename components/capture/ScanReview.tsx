import Paperclip from "lucide-react-native/icons/paperclip";
import ScanText from "lucide-react-native/icons/scan-text";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "../../constants/design/tokens";
import type { TextScan } from "../../hooks/capture/useTextScan";
import { Banner } from "../ui/Banner";
import { ListCard } from "../ui/Card";
import { ScreenFooter, ScreenScrollView } from "../ui/Screen";
import { SwitchRow } from "../ui/SwitchRow";
import { LineButtons, type LineHandlers } from "./LineButtons";
import { LineList } from "./LineList";

export interface ScanReviewProps extends LineHandlers {
  scan: TextScan;
  onClose: () => void;
}

export function ScanReview({ scan, onClose, ...handlers }: ScanReviewProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [shouldAttachPhoto, setShouldAttachPhoto] = useState(false);
  const result = {
    lines: scan.review.selectedTexts,
    photo: shouldAttachPhoto ? scan.photo : undefined,
  };

  return (
    <>
      <ScreenScrollView>
        <Banner icon={ScanText} message={t("capture.lines.hint")} />
        <ListCard>
          <SwitchRow
            icon={Paperclip}
            title={t("capture.camera.attachPhoto")}
            isOn={shouldAttachPhoto}
            onChange={setShouldAttachPhoto}
          />
        </ListCard>
        <LineList review={scan.review} />
      </ScreenScrollView>
      <KeyboardStickyView offset={{ opened: Math.max(0, bottom - SPACING.md) }}>
        <ScreenFooter>
          <LineButtons result={result} onSuccess={onClose} {...handlers} />
        </ScreenFooter>
      </KeyboardStickyView>
    </>
  );
}
