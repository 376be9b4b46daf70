import type { Services } from '../../src/services/services';
import { createFakeDevice, type FakeDevice } from './createFakeDevice';
import { createFakeViews } from './createFakeViews';
import type { Share } from './deviceState';
import { createFakeFile, createFakeFiles } from './files';
import { createFakeIdentity } from './identity';
import { createFakeLocation } from './location';
import { createFakePermissions } from './permissions';
import { createMemoryStorage } from './storage';

/** In-memory services that read their inputs from `device` and record to it. */
export function createFakeServices(
  device: FakeDevice = createFakeDevice(),
): Services {
  const pickFile = async () => device.getState().pickedFile;

  async function recordShare(share: Share) {
    device.appendRecord('shares', share);
    return device.getState().shareResult;
  }

  return {
    ar: { checkSupport: async () => device.getState().isArSupported },
    clipboard: {
      copyText: clipboardText => device.setState({ clipboardText }),
    },
    config: {
      apiUrl: 'https://api.perambo.test',
      publicUrl: 'https://perambo.test',
      appVersion: '1.0.0',
      localeTag: 'en-US',
      timeZone: 'Europe/Lisbon',
      hasMapsKey: device.getState().hasMapsKey,
    },
    crashReports: {
      recordError: error => device.appendRecord('errorMessages', error.message),
    },
    files: createFakeFiles(device),
    haptics: {
      triggerFeedback: feedback =>
        device.appendRecord('hapticFeedbacks', feedback),
    },
    identity: createFakeIdentity(device),
    links: {
      getInitialUrl: async () => null,
      onUrl: device.onLink,
      openUrl: async url => device.appendRecord('openedUrls', url),
    },
    location: createFakeLocation(device),
    network: {
      watchConnection: listener =>
        device.watchState(['isOnline'], state => listener(state.isOnline)),
    },
    permissions: createFakePermissions(device),
    pickers: { pickImage: pickFile, pickDocument: pickFile },
    push: {
      register: async () => {},
      onMessage: device.onNotificationTap,
      show: async message =>
        device.setState(({ notifications }) => ({
          notifications: [
            ...notifications.filter(({ id }) => id !== message.id),
            message,
          ],
        })),
      dismissAll: async () => device.setState({ notifications: [] }),
      replaceReminders: async reminders =>
        device.setState({ reminders: [...reminders] }),
    },
    secureStorage: createMemoryStorage(),
    share: {
      shareText: message => recordShare({ message }),
      shareFile: (file, message) => recordShare({ file, message }),
    },
    splash: { hideSplash: async () => {} },
    storage: createMemoryStorage(),
    viewCapture: {
      captureView: async () => createFakeFile('capture.jpg', 'image/jpeg'),
    },
    views: createFakeViews(device),
  };
}
