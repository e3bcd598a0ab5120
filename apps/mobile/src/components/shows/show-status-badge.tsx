import type { Show } from '@setlight/schema';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/badge';
import { isInFuture } from '@/lib/dates';
import { formatDuration } from '@/lib/duration';

type ShowStatus = Pick<Show, 'performedAt' | 'durationSec' | 'audioUri'>;

/** Returns null for a past show with no duration and no recording. */
export function getShowStatusLabel({ performedAt, durationSec, audioUri }: ShowStatus): string | null {
  if (durationSec !== null) return formatDuration(durationSec);
  if (audioUri !== null) return 'Audio';
  return isInFuture(performedAt) ? 'Upcoming' : null;
}

export function ShowStatusBadge({ show }: { show: ShowStatus }): ReactNode {
  const label = getShowStatusLabel(show);
  if (label === null) return null;
  if (show.audioUri !== null) return <Badge label={label} icon={AudioLines} color="link" />;
  return <Badge label={label} icon={show.durationSec === null ? undefined : Timer} />;
}
