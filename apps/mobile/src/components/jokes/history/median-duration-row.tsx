import type { JokeInput } from '@setlight/schema';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Separator } from '@/components/ui/separator';
import { TextButton } from '@/components/ui/text-button';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';
import { formatJokeDuration } from '@/lib/jokes/joke-duration';

interface MedianDurationRowProps {
  medianDurationSec: number;
  control: Control<JokeInput>;
}

export function MedianDurationRow({ medianDurationSec, control }: MedianDurationRowProps): ReactNode {
  const { value: durationSec, onChange } = useController({ control, name: 'durationSec' }).field;
  return (
    <>
      <Separator />
      <View style={styles.row}>
        <AppText style={styles.text}>
          Usually runs{' '}
          <AppText variant="bodyStrong" isTabular>
            {formatJokeDuration(medianDurationSec)}
          </AppText>
        </AppText>
        {durationSec === medianDurationSec ? (
          <Badge label="In use" color="success" icon={Check} />
        ) : (
          <TextButton label="Use this time" onPress={() => onChange(medianDurationSec)} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_TARGET,
    marginTop: SPACING.xxs,
  },
  text: { flex: 1 },
});
