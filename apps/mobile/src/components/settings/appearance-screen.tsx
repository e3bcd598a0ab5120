import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';

import { StackHeader } from '@/components/navigation/stack-header';
import { ListGroup } from '@/components/ui/list-group';
import { RadioRow } from '@/components/ui/list-group-row';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { usePreference } from '@/hooks/settings/use-preference';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'Match this device', icon: Smartphone, iconTint: 'gray' },
  { value: 'light', label: 'Light', icon: Sun, iconTint: 'amber' },
  { value: 'dark', label: 'Dark', icon: Moon, iconTint: 'purple' },
] as const;

export function AppearanceScreen(): ReactNode {
  const [appearance, setAppearance] = usePreference('appearance');
  return (
    <Screen>
      <StackHeader title="Appearance" />
      <ScreenScrollView>
        <ListGroup footer="The stage is always dark, so your phone doesn’t light up the room.">
          {APPEARANCE_OPTIONS.map(({ value, ...content }) => (
            <RadioRow key={value} {...content} isChecked={value === appearance} onPress={() => setAppearance(value)} />
          ))}
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
