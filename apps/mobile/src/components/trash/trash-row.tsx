import ListOrdered from 'lucide-react-native/icons/list-ordered';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Separator } from '@/components/ui/separator';
import { TextButton } from '@/components/ui/text-button';
import { GUTTER, RADIUS, SPACING } from '@/constants/theme';
import type { TrashItem } from '@/data/trash/trash-queries';
import { createStylesHook } from '@/hooks/ui/use-theme';

import { describeTrashItem } from './trash-text';

const RECORD_ICONS = { joke: NotebookPen, setList: ListOrdered, show: MicVocal };
// The buttons move to their own line where the text would be narrower.
const MIN_TEXT_WIDTH = 240;

interface TrashRowProps {
  item: TrashItem;
  onUndelete: (item: TrashItem) => void;
  onPurge: (item: TrashItem) => void;
}

export function TrashRow({ item, onUndelete, onPurge }: TrashRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <View style={styles.row}>
        <View style={styles.iconCircle}>
          <Icon icon={RECORD_ICONS[item.recordType]} />
        </View>
        <View style={styles.content}>
          <View accessible style={styles.text}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {item.title}
            </AppText>
            <AppText variant="secondary" color="foregroundMuted" numberOfLines={1}>
              {describeTrashItem(item)}
            </AppText>
          </View>
          <View style={styles.buttons}>
            <TextButton label="Put back" aria-label={`Put back ${item.title}`} onPress={() => onUndelete(item)} />
            <TextButton
              label="Delete forever"
              aria-label={`Delete forever ${item.title}`}
              color="error"
              onPress={() => onPurge(item)}
            />
          </View>
        </View>
      </View>
      <Separator inset={GUTTER} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    minHeight: 68,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  iconCircle: { padding: SPACING.md, borderRadius: RADIUS.capsule, backgroundColor: colors.controlFill },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH, gap: SPACING.xxs },
  buttons: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl },
}));
