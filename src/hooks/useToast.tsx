import type { FeatherIconName } from '@react-native-vector-icons/feather';
import { createContext, useContext } from 'react';

export interface ToastOptions {
  message: string;
  icon?: FeatherIconName;
  /** `accent` marks a streak or a milestone. */
  tone?: 'default' | 'accent' | 'error';
  action?: { label: string; onPress: () => void };
}

export type ShowToast = (options: ToastOptions) => void;

/** The provider renders a view, so it is in `components/ToastProvider`. */
export const ToastContext = createContext<ShowToast | null>(null);

/** Returns `showToast`, whose identity is stable. A new toast replaces the visible one. */
export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider ancestor.');
  return showToast;
}
