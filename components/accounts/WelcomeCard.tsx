import ListChecks from "lucide-react-native/icons/list-checks";
import Waypoints from "lucide-react-native/icons/waypoints";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { ListCard } from "../ui/Card";
import { ListRow } from "../ui/ListRow";

const HIGHLIGHTS = [
  { key: "plan", icon: ListChecks },
  { key: "link", icon: Waypoints },
  { key: "offline", icon: WifiOff },
] as const;

export function WelcomeCard() {
  const { t } = useTranslation();
  return (
    <ListCard>
      {HIGHLIGHTS.map(({ key, icon }) => (
        <ListRow
          key={key}
          icon={icon}
          iconColor="accent"
          title={t(`accounts.welcome.${key}Title`)}
          subtitle={t(`accounts.welcome.${key}`)}
        />
      ))}
    </ListCard>
  );
}
