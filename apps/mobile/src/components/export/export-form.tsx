import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlertCard } from '@/components/ui/alert-card';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ControlledTextField } from '@/components/ui/controlled-text-field';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ButtonRow } from '@/components/ui/list-group-row';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { SPACING } from '@/constants/theme';
import { useLibraryExport } from '@/hooks/export/use-library-export';
import { formatLibraryCounts, type LibraryCounts } from '@/lib/export/library-text';

const FILE_ROWS = [
  {
    format: 'txt',
    label: 'Share the text file',
    description: 'Set lists and bits, to read',
    icon: FileText,
    iconTint: 'blue',
  },
  {
    format: 'csv',
    label: 'Share the CSV',
    description: 'Bits, for Excel or Sheets',
    icon: FileSpreadsheet,
    iconTint: 'green',
  },
] as const;

export function ExportForm({ counts }: { counts: LibraryCounts }): ReactNode {
  const { control, isComposing, isComposerUnavailable, pendingFormat, composeMail, shareFile } = useLibraryExport();
  // The composer and the share sheet both reject a call that overlaps another.
  const isBusy = isComposing || pendingFormat !== null;

  return (
    <ScreenScrollView>
      <View style={styles.summary}>
        <AppText variant="screenTitle">{formatLibraryCounts(counts)}</AppText>
        <AppText color="foregroundMuted">Your mail app opens with two files attached, ready for you to send.</AppText>
      </View>
      <ControlledTextField
        control={control}
        name="recipient"
        label="Send to"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={composeMail}
      />
      <Button label="Write the e-mail" icon={Mail} isBusy={isComposing} disabled={isBusy} onPress={composeMail} />
      {isComposerUnavailable && (
        <AlertCard
          icon={MailX}
          tone="warning"
          title="Mail didn’t open"
          message="This device may have no mail account. Share each file below, with Gmail or any other app."
        />
      )}
      <ListGroup title="Or use another app" footer="Shows and recordings aren’t included.">
        {FILE_ROWS.map(({ format, ...content }) => (
          <ButtonRow
            key={format}
            {...content}
            accessory={<Icon icon={Share} color="link" />}
            isBusy={format === pendingFormat}
            disabled={isBusy}
            onPress={() => shareFile(format)}
          />
        ))}
      </ListGroup>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs, marginTop: SPACING.md },
});
