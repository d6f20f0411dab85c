import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import Flag from "lucide-react-native/icons/flag";
import OctagonAlert from "lucide-react-native/icons/octagon-alert";
import Scale from "lucide-react-native/icons/scale";
import StickyNote from "lucide-react-native/icons/sticky-note";
import TrendingUp from "lucide-react-native/icons/trending-up";

export const LOG_ENTRY_STYLES = {
  progress: { icon: TrendingUp, color: "accent" },
  blocker: { icon: OctagonAlert, color: "danger" },
  milestone: { icon: Flag, color: "done" },
  decision: { icon: Scale, color: "study" },
  note: { icon: StickyNote, color: "secondary" },
  review: { icon: ClipboardCheck, color: "urgent" },
} as const;
