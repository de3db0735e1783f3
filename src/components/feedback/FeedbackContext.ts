import {createContext} from 'react';
import {useRequiredContext} from '@hooks/useRequiredContext';

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface SnackbarRequest {
  message: string;
  isError?: boolean;
  action?: {label: string; onPress: () => void};
}

export interface Feedback {
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
  showSnackbar(request: SnackbarRequest): void;
  hideSnackbar(): void;
  /** The height of the bars at the bottom of the focused screen. */
  setSnackbarOffset(offset: number): void;
  /** Hides the screens from assistive technology until the result is called. */
  registerOverlay(): () => void;
}

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  return useRequiredContext(FeedbackContext, 'FeedbackContext');
}

export function useConfirmation(): Feedback['requestConfirmation'] {
  return useFeedback().requestConfirmation;
}

export function useSnackbar(): Feedback['showSnackbar'] {
  return useFeedback().showSnackbar;
}
