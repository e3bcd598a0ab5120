import type { ReactNode } from 'react';

import { Badge, type BadgeColor } from '@/components/ui/badge';
import { formatSignedDuration } from '@/lib/duration';
import { getTargetStatus, type TargetStatus } from '@/lib/set-lists/set-length';

const STATUS_COLORS: Record<TargetStatus, BadgeColor> = {
  over: 'error',
  onTarget: 'success',
  under: 'foregroundMuted',
};

export function TargetDifferenceBadge({ differenceSec }: { differenceSec: number }): ReactNode {
  return <Badge label={formatSignedDuration(differenceSec)} color={STATUS_COLORS[getTargetStatus(differenceSec)]} />;
}
