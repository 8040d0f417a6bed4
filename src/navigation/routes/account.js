import { AboutScreen } from '../../screens/AboutScreen';
import { LicencesScreen } from '../../screens/LicencesScreen';
import { PremiumScreen } from '../../screens/PremiumScreen';
import { PrivacyScreen } from '../../screens/PrivacyScreen';
import { SettingsScreen } from '../../screens/SettingsScreen';

export const accountRoutes = [
  { name: 'Settings', component: SettingsScreen },
  { name: 'Premium', component: PremiumScreen },
  { name: 'About', component: AboutScreen },
  { name: 'Privacy', component: PrivacyScreen },
  { name: 'Licences', component: LicencesScreen },
];
