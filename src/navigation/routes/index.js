import House from 'lucide-react-native/icons/house';
import Users from 'lucide-react-native/icons/users';
import { CompareScreen } from '../../screens/CompareScreen';
import { HomeScreen } from '../../screens/HomeScreen';
import { PlayerDetailScreen } from '../../screens/PlayerDetailScreen';
import { SquadScreen } from '../../screens/SquadScreen';
import { accountRoutes } from './account';
import { alertsRoutes } from './alerts';
import { forecastRoutes } from './forecast';
import { marketRoutes } from './market';
import { matchesRoutes } from './matches';
import { planningRoutes } from './planning';
import { trainingRoutes } from './training';

/** A route with a `tabIcon` is a tab, in this order. The others are pushed over the tabs. */
export const routes = [
  { name: 'Home', component: HomeScreen, tabIcon: House },
  { name: 'Squad', component: SquadScreen, tabIcon: Users },
  { name: 'PlayerDetail', component: PlayerDetailScreen },
  { name: 'Compare', component: CompareScreen },
  ...trainingRoutes,
  ...marketRoutes,
  ...matchesRoutes,
  ...forecastRoutes,
  ...planningRoutes,
  ...alertsRoutes,
  ...accountRoutes,
];
