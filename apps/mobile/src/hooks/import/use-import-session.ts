import { useState } from 'react';

import { listJokeInputs } from '@/data/export/export-queries';
import { useDatabase } from '@/hooks/database/use-database';
import { useServices } from '@/hooks/platform/use-services';
import { useBlockingMutation } from '@/hooks/ui/use-blocking-mutation';
import { ImportError } from '@/lib/import/import-error';
import {
  buildImportPreview,
  getDefaultOptions,
  isSelectedByDefault,
  type ImportCandidate,
  type ImportOptions,
  type ImportPreview,
} from '@/lib/import/import-preview';
import { createPastedSource, readFileSources, type ImportSource } from '@/lib/import/import-source';

const EMPTY_PREVIEW: ImportPreview = { candidates: [], notices: [], ambiguousDuration: null };

export interface ImportInput {
  sources: ImportSource[];
  options: ImportOptions;
}

export interface ImportSession {
  /** Null until text or files have been read. */
  input: ImportInput | null;
  preview: ImportPreview;
  selection: ReadonlySet<ImportCandidate>;
  /** Why the files were refused or, once there is an `input`, why it has no preview. */
  error: ImportError | null;
  isReadingFiles: boolean;
  isParsing: boolean;
  pickFiles: () => void;
  previewText: (text: string) => void;
  previewInput: (input: ImportInput) => void;
  setSelection: (selection: ReadonlySet<ImportCandidate>) => void;
  closePreview: () => void;
}

export function useImportSession(): ImportSession {
  const database = useDatabase();
  const { documentPicker } = useServices();
  const [input, setInput] = useState<ImportInput | null>(null);
  const [preview, setPreview] = useState(EMPTY_PREVIEW);
  const [selection, setSelection] = useState<ReadonlySet<ImportCandidate>>(new Set());
  const [error, setError] = useState<ImportError | null>(null);

  function displayResult(newPreview: ImportPreview, newError: ImportError | null): void {
    setPreview(newPreview);
    setSelection(new Set(newPreview.candidates.filter(isSelectedByDefault)));
    setError(newError);
  }

  function displayImportError(cause: unknown): void {
    if (!(cause instanceof ImportError)) throw cause;
    displayResult(EMPTY_PREVIEW, cause);
  }

  const parseMutation = useBlockingMutation({
    run: ({ sources, options }: ImportInput) => {
      try {
        displayResult(buildImportPreview(sources, options, listJokeInputs(database)), null);
      } catch (cause) {
        displayImportError(cause);
      }
    },
    errorMessage: 'Couldn’t read that. Try again.',
  });

  /** Keeps the input even if parsing fails, so that the user can choose another split mode. */
  function previewInput(newInput: ImportInput): void {
    setInput(newInput);
    setError(null);
    parseMutation.mutate(newInput);
  }

  function previewSources(sources: ImportSource[]): void {
    if (sources.length > 0) previewInput({ sources, options: getDefaultOptions(sources) });
  }

  function previewText(text: string): void {
    try {
      previewSources([createPastedSource(text)]);
    } catch (cause) {
      displayImportError(cause);
    }
  }

  const fileMutation = useBlockingMutation({
    run: () =>
      documentPicker.pickDocuments({ isMultiple: true }).then(readFileSources).then(previewSources, displayImportError),
    errorMessage: 'Couldn’t open that. If it’s in the cloud, download it to this device first.',
  });

  return {
    input,
    preview,
    selection,
    error,
    isReadingFiles: fileMutation.isPending,
    isParsing: parseMutation.isPending,
    pickFiles: () => fileMutation.mutate(),
    previewText,
    previewInput,
    setSelection,
    closePreview: () => {
      setInput(null);
      displayResult(EMPTY_PREVIEW, null);
    },
  };
}
