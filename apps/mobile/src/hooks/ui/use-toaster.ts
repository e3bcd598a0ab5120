import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/platform/use-required-context';

export interface ToastContent {
  message: string;
  tone?: 'info' | 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

export interface Toaster {
  /** Replaces the visible toast, and announces the message to screen readers. */
  displayToast: (content: ToastContent) => void;
  /** Hides the visible toast, and displays later ones at the top until the returned function is called. */
  reserveBottomArea: () => () => void;
}

export const ToasterContext = createContext<Toaster | null>(null);

export function useToaster(): Toaster {
  return useRequiredContext(ToasterContext, 'ToasterContext');
}
