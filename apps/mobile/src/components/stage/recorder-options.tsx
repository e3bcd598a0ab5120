import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ListGroup } from '@/components/ui/list-group';
import { useLowStorageMinutes } from '@/hooks/stage/use-recorder';
import { formatCount } from '@/lib/text';

import { BackgroundRecordingSwitch } from './background-recording-switch';
import { StageNotice } from './stage-notice';
import { TargetRow, type TargetRowProps } from './target-row';

function describeLowStorage(minutes: number): string {
  if (minutes === 0) return 'Storage is full. Free up some space before you record.';
  return `Storage is low. There’s room for about ${formatCount(minutes, 'minute')}.`;
}

export function RecorderOptions(props: TargetRowProps): ReactNode {
  const lowStorageMinutes = useLowStorageMinutes();
  return (
    <ScrollView alwaysBounceVertical={false} style={styles.options}>
      {lowStorageMinutes !== null && <StageNotice message={describeLowStorage(lowStorageMinutes)} />}
      <ListGroup>
        <TargetRow {...props} />
        <BackgroundRecordingSwitch />
      </ListGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  options: { flexGrow: 0 },
});
