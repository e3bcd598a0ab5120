import { useRef, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastContainer from 'react-native-toast-notifications';

import { ToasterContext, type ToastContent } from '@/hooks/ui/use-toaster';

import { ToastCard } from './toast-card';

const SHORT_DURATION_MS = 4_000;
const LONG_DURATION_MS = 8_000;
const HEADER_CLEARANCE = 60;
const TAB_BAR_CLEARANCE = 80;

export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const containerRef = useRef<ToastContainer>(null);
  const isBottomReservedRef = useRef(false);
  const insets = useSafeAreaInsets();

  function displayToast(content: ToastContent): void {
    AccessibilityInfo.announceForAccessibility(content.message);
    containerRef.current?.hideAll();
    containerRef.current?.show(content.message, {
      placement: isBottomReservedRef.current || KeyboardController.isVisible() ? 'top' : 'bottom',
      duration: content.action || content.tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS,
      data: content,
    });
  }

  function reserveBottomArea(): () => void {
    containerRef.current?.hideAll();
    isBottomReservedRef.current = true;
    return () => {
      isBottomReservedRef.current = false;
    };
  }

  return (
    <ToasterContext value={{ displayToast, reserveBottomArea }}>
      {children}
      <ToastContainer
        ref={containerRef}
        offsetTop={insets.top + HEADER_CLEARANCE}
        offsetBottom={insets.bottom + TAB_BAR_CLEARANCE}
        renderToast={(toast) => <ToastCard content={toast.data} onHide={toast.onHide} />}
      />
    </ToasterContext>
  );
}
