import type {Services} from '@services/types';

export interface TrackedServices {
  services: Services;
  isSystemPromptOpen(): boolean;
}

/**
 * Decorates the services that open a system picker, prompt or share sheet.
 * Android reports the app as in the background while one is open.
 */
export function trackSystemPrompts(services: Services): TrackedServices {
  const {authenticator, documentPicker, notifications, permissions, share} =
    services;
  let openCount = 0;

  async function trackPrompt<Result>(
    openPrompt: () => Promise<Result>,
  ): Promise<Result> {
    openCount += 1;
    try {
      return await openPrompt();
    } finally {
      openCount -= 1;
    }
  }

  return {
    isSystemPromptOpen: () => openCount > 0,
    services: {
      ...services,
      authenticator: {
        ...authenticator,
        authenticate: message =>
          trackPrompt(() => authenticator.authenticate(message)),
      },
      documentPicker: {
        pick: kind => trackPrompt(() => documentPicker.pick(kind)),
      },
      notifications: {
        ...notifications,
        requestPermission: () =>
          trackPrompt(() => notifications.requestPermission()),
      },
      permissions: {
        ...permissions,
        requestMicrophone: () =>
          trackPrompt(() => permissions.requestMicrophone()),
      },
      share: {
        shareText: (text, title) =>
          trackPrompt(() => share.shareText(text, title)),
        shareFile: (path, mimeType) =>
          trackPrompt(() => share.shareFile(path, mimeType)),
      },
    },
  };
}
