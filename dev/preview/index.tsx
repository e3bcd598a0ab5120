import '@expo/metro-runtime';
import './browser-gestures';
import './browser-layout-events';

import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { App } from '@/root';

import { loadDocumentFiles } from './browser-files';
import { previewServices } from './preview-services';

function PreviewApp(): ReactNode {
  return <App services={previewServices} />;
}

void loadDocumentFiles().then(() => registerRootComponent(PreviewApp));
