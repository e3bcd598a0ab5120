import type { ReactNode } from 'react';

import { StackHeader } from '@/components/navigation/stack-header';
import { Screen } from '@/components/ui/screen';

import { StageTheme } from './stage-theme';

export function StageScreen(): ReactNode {
  return (
    <StageTheme>
      <Screen isFullWidth>
        <StackHeader title="Timer" />
      </Screen>
    </StageTheme>
  );
}
