import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { JuniorDetailScreen } from '../../screens/JuniorDetailScreen';
import { TalentCalculatorScreen } from '../../screens/TalentCalculatorScreen';
import { TrainingScreen } from '../../screens/TrainingScreen';

export const trainingRoutes = [
  { name: 'Training', component: TrainingScreen, tabIcon: Dumbbell },
  { name: 'JuniorDetail', component: JuniorDetailScreen },
  { name: 'TalentCalculator', component: TalentCalculatorScreen },
];
