import {
  useCallback,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {Keyboard, View} from 'react-native';
import {Portal} from 'react-native-paper';
import {layoutStyles} from '@styles/layoutStyles';
import {ConfirmationDialog} from './ConfirmationDialog';
import {
  FeedbackContext,
  type ConfirmationRequest,
  type Feedback,
  type SnackbarRequest,
} from './FeedbackContext';
import {SnackbarView} from './SnackbarView';

interface PendingConfirmation {
  request: ConfirmationRequest;
  resolve(isConfirmed: boolean): void;
}

/** Hosts sheets, the confirmation dialog and the snackbar above its children. */
export function FeedbackProvider({children}: PropsWithChildren): ReactNode {
  const [confirmation, setConfirmation] = useState<PendingConfirmation | null>(
    null,
  );
  const [snackbar, setSnackbar] = useState<SnackbarRequest | null>(null);
  const [snackbarOffset, setSnackbarOffset] = useState(0);
  const [overlayCount, setOverlayCount] = useState(0);
  const hideSnackbar = useCallback(() => setSnackbar(null), []);

  const feedback = useMemo<Feedback>(
    () => ({
      requestConfirmation(request) {
        Keyboard.dismiss();
        return new Promise(resolve => setConfirmation({request, resolve}));
      },
      showSnackbar(request) {
        if (request.isError) {
          // The keyboard would cover the message.
          Keyboard.dismiss();
        }
        setSnackbar(request);
      },
      hideSnackbar,
      setSnackbarOffset,
      registerOverlay() {
        // The snackbar would cover the bottom of the overlay.
        hideSnackbar();
        setOverlayCount(count => count + 1);
        return () => setOverlayCount(count => count - 1);
      },
    }),
    [hideSnackbar],
  );

  function answerConfirmation(isConfirmed: boolean): void {
    confirmation?.resolve(isConfirmed);
    setConfirmation(null);
  }

  return (
    <FeedbackContext value={feedback}>
      <Portal.Host>
        {/* A flattened view would be created, and the native stack re-attached, for every overlay. */}
        <View
          collapsable={false}
          aria-hidden={overlayCount > 0}
          style={layoutStyles.fill}>
          {children}
        </View>
        {confirmation && (
          <ConfirmationDialog
            request={confirmation.request}
            onAnswer={answerConfirmation}
          />
        )}
      </Portal.Host>
      {snackbar && (
        <SnackbarView
          request={snackbar}
          bottomOffset={snackbarOffset}
          onHide={hideSnackbar}
        />
      )}
    </FeedbackContext>
  );
}
