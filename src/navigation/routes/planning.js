import { FormationScreen } from '../../screens/FormationScreen';
import { TasksScreen } from '../../screens/TasksScreen';

export const planningRoutes = [
  { name: 'Formation', component: FormationScreen },
  { name: 'Tasks', component: TasksScreen },
];
