import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { expoServices } from '@/platform/expo/expo-services';
import { App } from '@/root';

function NativeApp(): ReactNode {
  return <App services={expoServices} />;
}

registerRootComponent(NativeApp);
