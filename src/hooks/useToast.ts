import type { FeatherIconName } from '@react-native-vector-icons/feather';

import { createRequiredContext } from './createRequiredContext';

export interface ToastOptions {
  message: string;
  icon?: FeatherIconName;
  /** `accent` marks a streak or a milestone. */
  tone?: 'default' | 'accent' | 'error';
  action?: { label: string; onPress: () => void };
}

export type ShowToast = (options: ToastOptions) => void;

/**
 * `useToast` returns `showToast`, whose identity is stable. A new toast replaces the visible one.
 * The provider renders a view, so it is in `components/ToastProvider`.
 */
export const [ToastContext, useToast] = createRequiredContext<ShowToast>('Toast');
