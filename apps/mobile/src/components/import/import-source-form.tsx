import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { StackHeader } from '@/components/navigation/stack-header';
import { AlertCard } from '@/components/ui/alert-card';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ButtonRow, StaticRow } from '@/components/ui/list-group-row';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { TextField } from '@/components/ui/text-field';
import { RADIUS, SPACING } from '@/constants/theme';
import type { ImportSession } from '@/hooks/import/use-import-session';
import { useColors } from '@/hooks/ui/use-theme';

import { LastImportGroup } from './last-import-group';

const FILE_ROW_CONTENT = { icon: FolderOpen, iconTint: 'amber', description: 'Text, Markdown, CSV or TSV' } as const;
const PLACEHOLDER =
  'Paste from your notes app, or cells from a spreadsheet.\n\nThe first line of each bit is its title.';

interface ImportSourceFormProps {
  session: ImportSession;
  text: string;
  onChangeText: (text: string) => void;
}

export function ImportSourceForm({ session, text, onChangeText }: ImportSourceFormProps): ReactNode {
  const colors = useColors();
  const { error, isReadingFiles } = session;
  return (
    <>
      <StackHeader title="Import bits">
        <Button
          label="Preview"
          isCompact
          disabled={isReadingFiles || text.trim() === ''}
          onPress={() => session.previewText(text)}
        />
      </StackHeader>
      <ScreenScrollView>
        <ListGroup>
          {isReadingFiles ? (
            <StaticRow
              {...FILE_ROW_CONTENT}
              label="Reading files…"
              accessory={<ActivityIndicator color={colors.foregroundMuted} />}
            />
          ) : (
            <ButtonRow {...FILE_ROW_CONTENT} label="Choose files" onPress={session.pickFiles} />
          )}
        </ListGroup>
        {error && <AlertCard icon={FileX} tone="error" title={error.title} message={error.message} />}
        <TextField
          label="Or paste your bits"
          placeholder={PLACEHOLDER}
          value={text}
          onChangeText={onChangeText}
          multiline
          autoCorrect={false}
          style={styles.input}
        />
        <AppText variant="secondary" color="foregroundMuted">
          You’ll see every bit before anything is added, and you can undo it afterwards.
        </AppText>
        <LastImportGroup />
      </ScreenScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 220, maxHeight: 320, paddingVertical: SPACING.lg, borderRadius: RADIUS.card },
});
