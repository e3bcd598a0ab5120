import dayjs from 'dayjs';
import type { ReactNode } from 'react';

import { COLORS, MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/theme';
import type { DateTimeInputProps } from '@/platform/services';

import { throwIfFailureRequested } from './simulated-failure';

export function BrowserDateTimeInput({ value, colorScheme, onChange }: DateTimeInputProps): ReactNode {
  throwIfFailureRequested('render');
  return (
    <input
      type="datetime-local"
      aria-label="Date and time"
      value={dayjs(value).format('YYYY-MM-DDTHH:mm')}
      onChange={(event) => event.target.value && onChange(new Date(event.target.value))}
      style={{
        minHeight: MIN_TOUCH_TARGET,
        padding: `0 ${SPACING.lg}px`,
        border: 0,
        borderRadius: RADIUS.input,
        background: COLORS[colorScheme].controlFill,
        color: COLORS[colorScheme].foreground,
        font: '16px -apple-system, "Segoe UI", Roboto, sans-serif',
      }}
    />
  );
}
