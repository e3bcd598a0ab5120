import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema } from '@setlight/schema';
import type { UseQueryResult } from '@tanstack/react-query';
import { useForm, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import * as z from 'zod';

import { countLocalRecords } from '@/data/backup/snapshot-queries';
import { composeLibraryMail, shareLibraryFile, type ExportFormat } from '@/data/export/library-export';
import { useDatabase } from '@/hooks/database/use-database';
import { useDatabaseQuery } from '@/hooks/database/use-database-query';
import { useServices } from '@/hooks/platform/use-services';
import { usePreference } from '@/hooks/settings/use-preference';
import { useBlockingMutation } from '@/hooks/ui/use-blocking-mutation';
import type { LibraryCounts } from '@/lib/export/library-text';

const ERROR_MESSAGE = 'Couldn’t export. Check that this device has free space.';

const exportFormSchema = z.object({ recipient: emailSchema });

interface LibraryExport {
  control: Control<z.infer<typeof exportFormSchema>>;
  isComposing: boolean;
  isComposerUnavailable: boolean;
  /** The format whose file is being written or shared. */
  pendingFormat: ExportFormat | null;
  composeMail: () => void;
  shareFile: (format: ExportFormat) => void;
}

export function useLibraryCounts(): UseQueryResult<LibraryCounts> {
  return useDatabaseQuery(['exportCounts'], countLocalRecords);
}

export function useLibraryExport(): LibraryExport {
  const database = useDatabase();
  const services = useServices();
  const [savedRecipient, saveRecipient] = usePreference('exportRecipient');
  const form = useForm({ defaultValues: { recipient: savedRecipient }, resolver: zodResolver(exportFormSchema) });

  const mailMutation = useBlockingMutation({
    run: (recipient: string) => composeLibraryMail(database, services, recipient),
    errorMessage: ERROR_MESSAGE,
  });
  const shareMutation = useBlockingMutation({
    run: (format: ExportFormat) => shareLibraryFile(database, services, format),
    errorMessage: ERROR_MESSAGE,
  });

  const submitForm = form.handleSubmit(({ recipient }) => {
    if (mailMutation.isPending) return;
    Keyboard.dismiss();
    saveRecipient(recipient);
    mailMutation.mutate(recipient);
  });

  return {
    control: form.control,
    isComposing: mailMutation.isPending,
    isComposerUnavailable: mailMutation.data?.isComposerAvailable === false,
    pendingFormat: shareMutation.isPending ? shareMutation.variables : null,
    composeMail: () => void submitForm(),
    shareFile: shareMutation.mutate,
  };
}
