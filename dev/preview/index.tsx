import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { App } from '@/root';

import { previewServices } from './preview-services';

function PreviewApp(): ReactNode {
  return <App services={previewServices} />;
}

registerRootComponent(PreviewApp);
