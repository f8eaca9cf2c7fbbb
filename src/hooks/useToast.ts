import { createContext, use } from 'react';

export interface Toast {
  message: string;
  onUndo?: () => void;
}

/** Shows a toast in place of the current one. Null hides it. */
type ShowToast = (toast: Toast | null) => void;

export const ToastContext = createContext<ShowToast>(() => undefined);

export function useToast(): ShowToast {
  return use(ToastContext);
}
