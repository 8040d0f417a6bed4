import Dumbbell from 'lucide-react-native/icons/dumbbell';
import House from 'lucide-react-native/icons/house';
import Search from 'lucide-react-native/icons/search';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import { AboutScreen } from '../screens/AboutScreen';
import { AlertsScreen } from '../screens/AlertsScreen';
import { CompareScreen } from '../screens/CompareScreen';
import { FormationScreen } from '../screens/FormationScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { JuniorDetailScreen } from '../screens/JuniorDetailScreen';
import { LicencesScreen } from '../screens/LicencesScreen';
import { ListedPlayerScreen } from '../screens/ListedPlayerScreen';
import { MarketScreen } from '../screens/MarketScreen';
import { MatchAnalysisScreen } from '../screens/MatchAnalysisScreen';
import { MatchesScreen } from '../screens/MatchesScreen';
import { OpponentAnalysisScreen } from '../screens/OpponentAnalysisScreen';
import { PlayerDetailScreen } from '../screens/PlayerDetailScreen';
import { PremiumScreen } from '../screens/PremiumScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { SeasonSummaryScreen } from '../screens/SeasonSummaryScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SquadScreen } from '../screens/SquadScreen';
import { TalentCalculatorScreen } from '../screens/TalentCalculatorScreen';
import { TasksScreen } from '../screens/TasksScreen';
import { TrainerDetailScreen } from '../screens/TrainerDetailScreen';
import { TrainingPlannerScreen } from '../screens/TrainingPlannerScreen';
import { TrainingScreen } from '../screens/TrainingScreen';

export const tabRoutes = [
  { name: 'Home', component: HomeScreen, tabIcon: House },
  { name: 'Squad', component: SquadScreen, tabIcon: Users },
  { name: 'Training', component: TrainingScreen, tabIcon: Dumbbell },
  { name: 'Market', component: MarketScreen, tabIcon: Search },
  { name: 'Matches', component: MatchesScreen, tabIcon: Trophy },
];

/** The screens that are pushed over the tabs. */
export const stackRoutes = [
  { name: 'PlayerDetail', component: PlayerDetailScreen },
  { name: 'Compare', component: CompareScreen },
  { name: 'JuniorDetail', component: JuniorDetailScreen },
  { name: 'TalentCalculator', component: TalentCalculatorScreen },
  { name: 'ListedPlayer', component: ListedPlayerScreen },
  { name: 'TrainerDetail', component: TrainerDetailScreen },
  { name: 'MatchAnalysis', component: MatchAnalysisScreen },
  { name: 'OpponentAnalysis', component: OpponentAnalysisScreen },
  { name: 'SeasonSummary', component: SeasonSummaryScreen },
  { name: 'TrainingPlanner', component: TrainingPlannerScreen },
  { name: 'Formation', component: FormationScreen },
  { name: 'Tasks', component: TasksScreen },
  { name: 'Alerts', component: AlertsScreen },
  { name: 'Settings', component: SettingsScreen },
  { name: 'Premium', component: PremiumScreen },
  { name: 'About', component: AboutScreen },
  { name: 'Privacy', component: PrivacyScreen },
  { name: 'Licences', component: LicencesScreen },
];
