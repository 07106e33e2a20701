import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { TabBar } from '../components/TabBar/TabBar';
import { useAppSelector } from '../hooks/useAppSelector';
import { DetailScreen } from '../screens/Detail/DetailScreen';
import { LibraryScreen } from '../screens/Library/LibraryScreen';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { PaywallScreen } from '../screens/Paywall/PaywallScreen';
import { PickerScreen } from '../screens/Picker/PickerScreen';
import { PrivacyScreen } from '../screens/Privacy/PrivacyScreen';
import { ReviewScreen } from '../screens/Review/ReviewScreen';
import { SearchScreen } from '../screens/Search/SearchScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { TasksScreen } from '../screens/Tasks/TasksScreen';
import { selectSettings } from '../store/settings/settingsSlice';
import type { StackParamList, TabParamList } from './routes';

const Tabs = createBottomTabNavigator<TabParamList>();
const Stack = createNativeStackNavigator<StackParamList>();

function TabNavigator() {
  return (
    <Tabs.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Library" component={LibraryScreen} />
      <Tabs.Screen name="Review" component={ReviewScreen} />
      <Tabs.Screen name="Tasks" component={TasksScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

export function RootNavigator() {
  // Read once: Delete all data resets `onboarded`, which takes effect at the next launch.
  const [wasOnboarded] = useState(
    useAppSelector(state => selectSettings(state).onboarded),
  );
  return (
    <Stack.Navigator
      initialRouteName={wasOnboarded ? 'Tabs' : 'Onboarding'}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Detail" component={DetailScreen} />
      <Stack.Screen
        name="Search"
        component={SearchScreen}
        options={{ animation: 'fade' }}
      />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      {/* These slide up as cards: a native modal would cover the toasts. */}
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
        <Stack.Screen name="Picker" component={PickerScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
