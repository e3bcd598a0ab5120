import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BadgeButton } from '@/components/ui/badge-button';
import { OptionButtonGroup } from '@/components/ui/option-button';
import { GUTTER } from '@/constants/theme';

interface ActiveFilterButtonsProps {
  filters: { key: string; label: string }[];
  onRemove: (key: string) => void;
}

export function ActiveFilterButtons({ filters, onRemove }: ActiveFilterButtonsProps): ReactNode {
  return (
    <View style={styles.container}>
      <OptionButtonGroup>
        {filters.map(({ key, label }) => (
          <BadgeButton
            key={key}
            label={label}
            actionLabel={`Stop filtering by ${label}`}
            trailingIcon={X}
            onPress={() => onRemove(key)}
          />
        ))}
      </OptionButtonGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: GUTTER },
});
