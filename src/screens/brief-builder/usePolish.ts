import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { listFigures } from '@/domain/brief/figures';
import { PolishError, validatePolishResponse, type PolishFailure } from '@/domain/brief/polish';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/stores/toast.store';

/** All the user data that Polish sends. The consent sheet shows this same object. */
export interface PolishRequest {
  text: string;
  figures: string[];
}

const FAILURE_MESSAGES: Record<PolishFailure, string> = {
  OFFLINE: 'You’re offline, and Polish needs the internet.',
  UNAVAILABLE: 'Polish isn’t available on this phone.',
  QUOTA: 'You’ve reached Apple’s usage limit for now.',
  REFUSED: 'Apple’s model declined to polish this text.',
  FIGURES_CHANGED: 'Polish altered your figures, so its version was not used.',
};

function describeFailure(error: unknown): string {
  const failure = error instanceof PolishError ? error.failure : 'UNAVAILABLE';
  return `${FAILURE_MESSAGES[failure]} Your letter is unchanged.`;
}

/** Runs Polish for `text`: the availability check, the consent, the call and the figure check. */
export function usePolish(text: string, onPolished: (polishedText: string) => void) {
  const { polish, haptics } = useServices();
  const [request, setRequest] = useState<PolishRequest | null>(null);
  const [isSending, setIsSending] = useState(false);
  // The native call cannot be stopped, so the outcome of any other request is discarded.
  const awaitedRequestRef = useRef<PolishRequest | null>(null);

  const requestConsent = useAction(
    async () => {
      if (!(await polish.isAvailable())) throw new PolishError('UNAVAILABLE');
      setRequest({ text, figures: listFigures(text) });
    },
    { errorMessage: describeFailure },
  );

  function closeRequest() {
    awaitedRequestRef.current = null;
    setRequest(null);
    setIsSending(false);
  }

  async function sendRequest() {
    if (!request || awaitedRequestRef.current) return;
    awaitedRequestRef.current = request;
    setIsSending(true);
    try {
      const response = await polish.polishBrief(request.text, request.figures);
      if (awaitedRequestRef.current !== request) return;
      onPolished(validatePolishResponse(request.text, response));
      haptics.playConfirmation();
      AccessibilityInfo.announceForAccessibility('Letter polished.');
    } catch (error) {
      if (awaitedRequestRef.current !== request) return;
      showToast({ message: describeFailure(error), isError: true });
    }
    closeRequest();
  }

  return { request, isSending, requestConsent: requestConsent.run, sendRequest, closeRequest };
}
