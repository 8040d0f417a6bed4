import { TrainingPlannerScreen } from '../../screens/TrainingPlannerScreen';

export const forecastRoutes = [{ name: 'TrainingPlanner', component: TrainingPlannerScreen }];
