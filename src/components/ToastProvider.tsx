import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { DURATION } from '@/constants/design';
import { ToastContext, type ShowToast, type ToastOptions } from '@/hooks/useToast';

import { Toast } from './Toast';

/** Requires SafeAreaProvider, KeyboardProvider and ThemeProvider as ancestors. */
export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<{ id: number; options: ToastOptions } | null>(null);
  const lastId = useRef(0);

  const showToast = useCallback<ShowToast>((options) => {
    lastId.current += 1;
    setToast({ id: lastId.current, options });
    AccessibilityInfo.announceForAccessibility(options.message);
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    const { action, tone } = toast.options;
    const duration = action || tone === 'error' ? DURATION.toastWithAction : DURATION.toast;
    const timer = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast key={toast.id} {...toast.options} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}
