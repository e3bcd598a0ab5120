import { useEffect, useState } from 'react';

import { useAppStateChange } from '@/hooks/platform/use-app-state-change';
import { useServices } from '@/hooks/platform/use-services';

type MicrophoneAccess = 'pending' | 'granted' | 'denied';

/** Requests the permission on mount, and notices a grant in the system settings when the app becomes active. */
export function useMicrophoneAccess(): MicrophoneAccess {
  const { microphone } = useServices();
  const [access, setAccess] = useState<MicrophoneAccess>('pending');

  useEffect(() => {
    microphone.requestPermission().then(
      (permission) => setAccess(permission === 'granted' ? 'granted' : 'denied'),
      () => setAccess('denied'),
    );
  }, [microphone]);

  async function detectGrant(): Promise<void> {
    if ((await microphone.getPermission()) === 'granted') setAccess('granted');
  }

  useAppStateChange((status) => {
    if (status === 'active' && access === 'denied') void detectGrant();
  });
  return access;
}
