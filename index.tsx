import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { App } from '@/App';
import { createPlatformServices } from '@/platform/expo/createPlatformServices';

void SplashScreen.preventAutoHideAsync();

const services = createPlatformServices();

function Root(): ReactElement {
  return <App services={services} onReady={SplashScreen.hide} />;
}

registerRootComponent(Root);
