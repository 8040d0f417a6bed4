import Trophy from 'lucide-react-native/icons/trophy';
import { MatchAnalysisScreen } from '../../screens/MatchAnalysisScreen';
import { MatchesScreen } from '../../screens/MatchesScreen';
import { OpponentAnalysisScreen } from '../../screens/OpponentAnalysisScreen';
import { SeasonSummaryScreen } from '../../screens/SeasonSummaryScreen';

export const matchesRoutes = [
  { name: 'Matches', component: MatchesScreen, tabIcon: Trophy },
  { name: 'MatchAnalysis', component: MatchAnalysisScreen },
  { name: 'OpponentAnalysis', component: OpponentAnalysisScreen },
  { name: 'SeasonSummary', component: SeasonSummaryScreen },
];
