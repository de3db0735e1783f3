/** A system prompt that stays open for longer may have been abandoned. */
export const MAX_PROMPT_DURATION_MS = 60_000;

export interface LockState {
  /** `suspended` hides the app under a system prompt, and can end without authentication. */
  status: 'unlocked' | 'suspended' | 'locked';
  /** Null in the foreground. */
  background: {enteredAt: number; isUnderPrompt: boolean} | null;
  /** Increases whenever the lock screen should ask for authentication by itself. */
  requestCount: number;
}

export type LockEvent =
  | {type: 'enteredBackground'; now: number; isUnderPrompt: boolean}
  | {type: 'enteredForeground'; now: number}
  | {type: 'authenticated'; now: number};

export function reduceLockState(state: LockState, event: LockEvent): LockState {
  const {status, background, requestCount} = state;
  switch (event.type) {
    case 'enteredBackground': {
      const {now, isUnderPrompt} = event;
      return background
        ? state
        : {
            status:
              isUnderPrompt && status === 'unlocked' ? 'suspended' : 'locked',
            background: {enteredAt: now, isUnderPrompt},
            requestCount,
          };
    }
    case 'enteredForeground': {
      if (!background) {
        return state;
      }
      const durationMs = event.now - background.enteredAt;
      const isExempt =
        background.isUnderPrompt &&
        durationMs >= 0 &&
        durationMs <= MAX_PROMPT_DURATION_MS;
      return {
        status: isExempt && status === 'suspended' ? 'unlocked' : 'locked',
        background: null,
        // Asking again after the lock's own prompt was cancelled would loop.
        requestCount: isExempt ? requestCount : requestCount + 1,
      };
    }
    case 'authenticated':
      // Android can deliver the result before the app returns to the foreground.
      return {
        status: background ? 'suspended' : 'unlocked',
        background: background && {enteredAt: event.now, isUnderPrompt: true},
        requestCount,
      };
  }
}
