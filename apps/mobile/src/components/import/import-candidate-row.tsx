import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getJokeLabel, JokeRowContent } from '@/components/jokes/joke-row-content';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Separator } from '@/components/ui/separator';
import { Touchable } from '@/components/ui/touchable';
import { GUTTER, RADIUS, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/ui/use-theme';
import type { ImportCandidate } from '@/lib/import/import-preview';
import { getFirstLine } from '@/lib/text';

const CHECKBOX_SIZE = 24;

interface ImportCandidateRowProps {
  candidate: ImportCandidate;
  isSelected: boolean;
  onToggle: () => void;
}

export function ImportCandidateRow({ candidate, isSelected, onToggle }: ImportCandidateRowProps): ReactNode {
  const styles = useStyles();
  const { id, joke, location, problems, isValid, isDuplicate } = candidate;
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-label={getJokeLabel(joke)}
        aria-checked={isSelected}
        disabled={!isValid}
        isRepeatable
        onPress={onToggle}
        style={styles.row}
      >
        <View style={[styles.checkbox, isSelected && styles.selectedCheckbox]}>
          {isSelected && <Icon icon={Check} color="onPrimary" size={16} />}
          {!isValid && <Icon icon={X} size={16} />}
        </View>
        <JokeRowContent joke={{ ...joke, id, notesPreview: getFirstLine(joke.notes) }} />
      </Touchable>
      {isDuplicate && (
        <AppText variant="badge" color="link" style={styles.message}>
          Already in your jokes
        </AppText>
      )}
      {problems.length > 0 && (
        <AppText variant="badge" color={isValid ? 'warning' : 'error'} style={styles.message}>
          {`${location}: ${problems.join(' ')}`}
        </AppText>
      )}
      <Separator inset={GUTTER} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.md,
  },
  checkbox: {
    alignItems: 'center',
    justifyContent: 'center',
    width: CHECKBOX_SIZE,
    height: CHECKBOX_SIZE,
    borderWidth: 1.5,
    borderColor: colors.foregroundMuted,
    borderRadius: RADIUS.capsule,
  },
  selectedCheckbox: { borderColor: colors.primary, backgroundColor: colors.primary },
  message: {
    marginTop: -SPACING.sm,
    marginBottom: SPACING.md,
    marginLeft: GUTTER + CHECKBOX_SIZE + SPACING.md,
    marginRight: GUTTER,
  },
}));
