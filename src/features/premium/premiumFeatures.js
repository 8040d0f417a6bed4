import BellRing from 'lucide-react-native/icons/bell-ring';
import Binoculars from 'lucide-react-native/icons/binoculars';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Coins from 'lucide-react-native/icons/coins';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Swords from 'lucide-react-native/icons/swords';

/** The icon of each premium feature. Its texts are under the same key in `premium.features`. */
export const FEATURE_ICONS = {
  history: ChartLine,
  talent: Sparkles,
  suggestions: Lightbulb,
  scoutFilters: Binoculars,
  valuation: Coins,
  alerts: BellRing,
  opponent: Swords,
  debrief: ClipboardList,
};

export const PREMIUM_FEATURES = Object.keys(FEATURE_ICONS);
