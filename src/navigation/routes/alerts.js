import { AlertsScreen } from '../../screens/AlertsScreen';

export const alertsRoutes = [{ name: 'Alerts', component: AlertsScreen }];
