import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useEffect, useMemo } from 'react';

import { useLayoutDirection } from '@/hooks/useLayoutDirection';
import { usePreferences } from '@/hooks/usePreferences';
import { useServices } from '@/hooks/useServices';
import { useSideInsetStyle } from '@/hooks/useSideInsetStyle';
import { useTheme } from '@/hooks/useTheme';
import { AboutScreen } from '@/screens/AboutScreen';
import { AccountScreen } from '@/screens/AccountScreen';
import { BackupScreen } from '@/screens/BackupScreen';
import { BookScreen } from '@/screens/BookScreen';
import { CelebrationScreen } from '@/screens/CelebrationScreen';
import { CompareScreen } from '@/screens/CompareScreen';
import { EditionsScreen } from '@/screens/EditionsScreen';
import { JournalCalendarScreen } from '@/screens/JournalCalendarScreen';
import { JournalSearchScreen } from '@/screens/JournalSearchScreen';
import { LanguageScreen } from '@/screens/LanguageScreen';
import { NoteEditorScreen } from '@/screens/NoteEditorScreen';
import { OnboardingScreen } from '@/screens/OnboardingScreen';
import { PlanScreen } from '@/screens/PlanScreen';
import { ReaderScreen } from '@/screens/ReaderScreen';
import { RecentlyDeletedScreen } from '@/screens/RecentlyDeletedScreen';
import { ReflectScreen } from '@/screens/ReflectScreen';
import { ReflectionScreen } from '@/screens/ReflectionScreen';
import { SearchScreen } from '@/screens/SearchScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { SignInScreen } from '@/screens/SignInScreen';
import { ThemeScreen } from '@/screens/ThemeScreen';

import { LINKING } from './linking';
import type { StackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

/** A native modal would cover the toasts and the app lock, so editors are ordinary screens that slide up. */
const EDITOR_OPTIONS = { animation: 'slide_from_bottom' } as const;
/** iOS 26 goes back on a swipe from anywhere, which would take the swipe to the previous chapter. */
const READER_OPTIONS = { fullScreenGestureEnabled: false };

/** With Metro's inline requires, `getComponent` evaluates a screen's module when the screen first opens. */
export function RootNavigator(): ReactNode {
  const { reminders } = useServices().platform;
  const { colors, isDark } = useTheme();
  const direction = useLayoutDirection();
  const sideInsetStyle = useSideInsetStyle();
  const isOnboarded = usePreferences().activeEdition !== null;
  const navigationRef = useNavigationContainerRef<StackParams>();

  const theme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colors.background, primary: colors.primary },
    };
  }, [colors, isDark]);

  // Onboarding has none of the screens that a link names.
  const linking = useMemo(() => ({ ...LINKING, filter: () => isOnboarded }), [isOnboarded]);

  useEffect(
    () =>
      reminders.subscribeToOpen(() => {
        if (isOnboarded && navigationRef.isReady())
          navigationRef.navigate('Tabs', { screen: 'Today' }, { pop: true });
      }),
    [reminders, navigationRef, isOnboarded],
  );

  return (
    <NavigationContainer ref={navigationRef} theme={theme} direction={direction} linking={linking}>
      <Stack.Navigator screenOptions={{ headerShown: false, contentStyle: sideInsetStyle }}>
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" getComponent={() => TabNavigator} />
            <Stack.Screen
              name="Celebration"
              getComponent={() => CelebrationScreen}
              options={{ animation: 'fade' }}
            />
            <Stack.Screen name="Reflect" getComponent={() => ReflectScreen} options={EDITOR_OPTIONS} />
            <Stack.Screen name="Reflection" getComponent={() => ReflectionScreen} />
            <Stack.Screen name="JournalCalendar" getComponent={() => JournalCalendarScreen} />
            <Stack.Screen name="JournalSearch" getComponent={() => JournalSearchScreen} />
            <Stack.Screen name="NoteEditor" getComponent={() => NoteEditorScreen} options={EDITOR_OPTIONS} />
            <Stack.Screen name="Book" getComponent={() => BookScreen} />
            <Stack.Screen name="Reader" getComponent={() => ReaderScreen} options={READER_OPTIONS} />
            <Stack.Screen name="Compare" getComponent={() => CompareScreen} />
            <Stack.Screen name="Search" getComponent={() => SearchScreen} />
            <Stack.Screen name="Theme" getComponent={() => ThemeScreen} />
            <Stack.Screen name="Plan" getComponent={() => PlanScreen} />
            <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
            <Stack.Screen name="Language" getComponent={() => LanguageScreen} />
            <Stack.Screen name="Editions" getComponent={() => EditionsScreen} />
            <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
            <Stack.Screen name="Account" getComponent={() => AccountScreen} />
            <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
            <Stack.Screen name="RecentlyDeleted" getComponent={() => RecentlyDeletedScreen} />
            <Stack.Screen name="About" getComponent={() => AboutScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
