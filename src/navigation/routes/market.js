import Search from 'lucide-react-native/icons/search';
import { ListedPlayerScreen } from '../../screens/ListedPlayerScreen';
import { MarketScreen } from '../../screens/MarketScreen';
import { TrainerDetailScreen } from '../../screens/TrainerDetailScreen';

export const marketRoutes = [
  { name: 'Market', component: MarketScreen, tabIcon: Search },
  { name: 'ListedPlayer', component: ListedPlayerScreen },
  { name: 'TrainerDetail', component: TrainerDetailScreen },
];
