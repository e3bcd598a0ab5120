import type { Rating } from '@setlight/schema';

import type { BadgeColor } from '@/components/ui/badge';

export const RATING_LABELS: Record<Rating, string> = { high: 'Killed', medium: 'OK', low: 'Bombed' };
export const RATING_COLORS: Record<Rating, BadgeColor> = { high: 'success', medium: 'link', low: 'error' };
