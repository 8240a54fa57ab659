import { createContext, useCallback, useContext, useEffect, useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { DURATION } from '@/constants/design';
import { ToastContext, type ShowToast, type ToastOptions } from '@/hooks/useToast';

import { Toast } from './Toast';

const ErrorToastContext = createContext<ReactNode>(null);
/** Registers an outlet, and returns the function that unregisters it. */
const RegisterOutletContext = createContext<(() => () => void) | null>(null);

/** Shows error toasts inside a native modal, which would cover them. Other toasts would cover its controls. */
export function ErrorToastOutlet(): ReactNode {
  const registerOutlet = useContext(RegisterOutletContext);
  useEffect(() => registerOutlet?.(), [registerOutlet]);
  return useContext(ErrorToastContext);
}

/** Requires SafeAreaProvider and ThemeProvider as ancestors. */
export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<{ id: number; options: ToastOptions } | null>(null);
  const [outletCount, setOutletCount] = useState(0);
  const lastId = useRef(0);

  const registerOutlet = useCallback(() => {
    setOutletCount((count) => count + 1);
    return () => setOutletCount((count) => count - 1);
  }, []);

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

  const toastElement = toast && <Toast key={toast.id} {...toast.options} onDismiss={() => setToast(null)} />;
  const isInOutlet = outletCount > 0 && toast?.options.tone === 'error';
  return (
    <ToastContext value={showToast}>
      <RegisterOutletContext value={registerOutlet}>
        <ErrorToastContext value={isInOutlet ? toastElement : null}>{children}</ErrorToastContext>
      </RegisterOutletContext>
      {!isInOutlet && toastElement}
    </ToastContext>
  );
}
