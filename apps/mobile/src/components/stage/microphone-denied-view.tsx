import { router } from 'expo-router';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useScreenNavigation } from '@/hooks/navigation/use-screen-navigation';
import { useServices } from '@/hooks/platform/use-services';

import { StagePage } from './stage-page';

export function MicrophoneDeniedView(): ReactNode {
  const { systemSettings } = useServices();
  const { goBack } = useScreenNavigation();
  return (
    <StagePage onClose={goBack}>
      <EmptyState
        icon={MicOff}
        title="The microphone is off"
        message="Setlight needs it to record your set. It never uploads your recordings."
      >
        <Button label="Open Settings" onPress={() => void systemSettings.openAppSettings()} />
        <Button label="Time it instead" variant="link" onPress={() => router.setParams({ mode: 'timer' })} />
      </EmptyState>
    </StagePage>
  );
}
