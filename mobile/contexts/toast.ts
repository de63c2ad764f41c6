import { createContext, use } from 'react';

export type ToastKind = 'success' | 'failure' | 'info';

/** A toast is a success unless it says otherwise. */
export type ShowToast = (message: string, kind?: ToastKind) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast needs a ToastProvider above it.');
  return showToast;
}
