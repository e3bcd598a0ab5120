import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { StackHeader } from '@/components/navigation/stack-header';
import { AlertCard } from '@/components/ui/alert-card';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ButtonRow } from '@/components/ui/list-group-row';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { TextField } from '@/components/ui/text-field';
import { RADIUS, SPACING } from '@/constants/theme';
import type { ImportSession } from '@/hooks/import/use-import-session';

import { LastImportGroup } from './last-import-group';

const PLACEHOLDER =
  'Paste from your notes app, or cells from a spreadsheet.\n\nThe first line of each bit is its title. It can end with a length, like (2:30).';

interface ImportSourceFormProps {
  session: ImportSession;
  text: string;
  onChangeText: (text: string) => void;
}

export function ImportSourceForm({ session, text, onChangeText }: ImportSourceFormProps): ReactNode {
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
          <ButtonRow
            icon={FolderOpen}
            iconTint="amber"
            label="Choose files"
            description="Text, Markdown, CSV or TSV"
            isBusy={isReadingFiles}
            onPress={session.pickFiles}
          />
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
