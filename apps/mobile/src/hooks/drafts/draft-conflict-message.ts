import type { DraftConflict } from '@/data/drafts/draft-merge';

export function describeDraftConflict(conflict: DraftConflict): string {
  switch (conflict.resolution) {
    case 'copied':
      return `Saved. The version from your other device is kept as “${conflict.copyTitle}”.`;
    case 'appended':
      return 'Saved, with the notes from your other device added at the end.';
    case 'replaced':
      return `Saved. It replaces “${conflict.replacedText}” from your other device.`;
  }
}
