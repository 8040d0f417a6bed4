import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { AfterFirstPaint } from '../components';
import { colors } from '../theme';
import { stackRoutes, tabRoutes } from './routes';
import { SignedInEffects } from './SignedInEffects';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const navigationTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.accent, background: colors.background },
};

function Tabs() {
  return (
    <>
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        {tabRoutes.map(({ name, component, tabIcon }) => (
          <Tab.Screen key={name} name={name} component={component} options={{ tabIcon }} />
        ))}
      </Tab.Navigator>
      <AfterFirstPaint>
        <SignedInEffects />
      </AfterFirstPaint>
    </>
  );
}

export function MainNavigator({ navigationRef }) {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <BottomSheetModalProvider>
        <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
          <Stack.Screen name="Tabs" component={Tabs} />
          {stackRoutes.map(({ name, component }) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
