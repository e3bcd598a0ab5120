import type { ReactNode } from 'react';

import { StackHeader } from '@/components/navigation/stack-header';
import { ListGroup } from '@/components/ui/list-group';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';

import { BackgroundRecordingSwitch } from './background-recording-switch';
import { TimeWarningRow } from './time-warning-row';

export function StageSettingsScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="On stage" />
      <ScreenScrollView>
        <ListGroup
          title="Timing"
          footer="The clock and the edge of the screen turn amber this long before your target, and red once you’re over. It never makes a sound."
        >
          <TimeWarningRow />
        </ListGroup>
        <ListGroup
          title="Recording"
          footer="The screen stays awake on stage. With this off, locking it or leaving Setlight pauses the recording and keeps what you have so far."
        >
          <BackgroundRecordingSwitch />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
