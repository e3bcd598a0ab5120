import type { ShowInput } from '@setlight/schema';
import Mic from 'lucide-react-native/icons/mic';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useOpenStage } from '@/components/stage/use-open-stage';
import { Button } from '@/components/ui/button';
import { SPACING } from '@/constants/theme';
import type { DraftForm } from '@/hooks/drafts/use-draft-form';
import type { PerformanceMode } from '@/lib/stage/active-performance';

export function NewShowStageButtons({ editor }: { editor: DraftForm<ShowInput> }): ReactNode {
  const { openStageForNewShow } = useOpenStage();
  const { form, discardAndLeave } = editor;

  // A blank venue name is valid here, because the stage asks for it after the performance.
  async function openStage(mode: PerformanceMode): Promise<void> {
    const values = form.getValues();
    const isVenueBlank = values.venueName.trim() === '';
    const isValid = await form.trigger(isVenueBlank ? ['city', 'state'] : undefined, { shouldFocus: true });
    if (!isValid) return;

    Keyboard.dismiss();
    openStageForNewShow(mode, values, () => discardAndLeave(() => {}));
  }

  return (
    <View style={styles.row}>
      <Button
        label="Record"
        icon={Mic}
        variant="secondary"
        onPress={() => void openStage('recorder')}
        style={styles.button}
      />
      <Button
        label="Time it"
        icon={Timer}
        variant="secondary"
        onPress={() => void openStage('timer')}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
