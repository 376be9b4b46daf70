import type { FileChooser, Page } from '@playwright/test';
import {
  DEFAULT_SETTINGS,
  UNREQUESTED_PERMISSIONS,
  type DeviceUpdate,
} from '../../dev/fakes/deviceState';
import {
  DEVICE_STORAGE_KEY,
  LAUNCH_LINK_PARAMETER,
} from '../../dev/preview/previewControls';
import type { Coordinates } from '../../src/libs/geo/coordinates';
import type { LocalFile } from '../../src/services/files.service';
import type { PushMessage } from '../../src/services/push.service';
import { readData, type Schemas, type TestUser } from './api';
import { createSignedInStorage } from './createSignedInStorage';

interface LaunchOptions {
  /** Signs this user in and grants every permission. Without it, the app is a new install. */
  user?: TestUser;
  device?: DeviceUpdate;
  /** A link that opens the app. */
  link?: string;
  /** False shows `user` the permissions screen and the safety notice. */
  hasSeenNotices?: boolean;
}

/** The app on a fake device, in one browser page. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly preferences: Pick<Schemas['User'], 'locale' | 'theme'>,
  ) {}

  /** Call once per phone; `restartApp` launches it again. */
  async launchApp({
    user,
    device,
    link,
    hasSeenNotices = true,
  }: LaunchOptions = {}) {
    const permissions = {
      ...(user ? DEFAULT_SETTINGS.permissions : UNREQUESTED_PERMISSIONS),
      ...device?.permissions,
    };
    const items = {
      ...(user &&
        (await createSignedInStorage(
          await this.prepareSession(user),
          hasSeenNotices,
        ))),
      [DEVICE_STORAGE_KEY]: JSON.stringify({ ...device, permissions }),
    };
    await this.page.addInitScript(initialItems => {
      if (localStorage.length === 0) {
        Object.assign(localStorage, initialItems);
      }
    }, items);
    await this.loadPage(link);
  }

  /** Restarts the app with its storage and the device's settings intact. */
  async restartApp({ link }: Pick<LaunchOptions, 'link'> = {}) {
    const { isOnline } = await this.getDeviceState();
    // The page itself has to load; the fake device keeps blocking the API meanwhile.
    await this.page.context().setOffline(false);
    await this.loadPage(link);
    await this.page.context().setOffline(!isOnline);
  }

  /** Changes any setting: accuracy, permissions, AR support and so on. */
  async updateDevice(settings: DeviceUpdate) {
    if (settings.isOnline !== undefined) {
      await this.page.context().setOffline(!settings.isOnline);
    }
    await this.page.evaluate(
      value => window.preview.device.update(value),
      settings,
    );
  }

  /** The settings, and what the app has shared, shown, copied, saved and opened. */
  getDeviceState() {
    return this.page.evaluate(() => window.preview.device.getState());
  }

  moveTo({ lat, lng }: Coordinates, accuracyM = DEFAULT_SETTINGS.accuracyM) {
    return this.updateDevice({ position: { lat, lng }, accuracyM });
  }

  /** The code is read by the scanner that is open, or else by the next one. */
  presentQrCode(qrCodeText: string) {
    return this.updateDevice({ qrCodeText });
  }

  openLink(url: string) {
    return this.page.evaluate(
      value => window.preview.device.openLink(value),
      url,
    );
  }

  tapNotification(message: PushMessage) {
    return this.page.evaluate(
      value => window.preview.device.tapNotification(value),
      message,
    );
  }

  async longPressMap({ lat, lng }: Coordinates) {
    await this.page.waitForFunction(() =>
      Boolean(window.preview.mapStore.getState().onLongPress),
    );
    await this.page.evaluate(
      position => window.preview.mapStore.getState().onLongPress?.(position),
      { lat, lng },
    );
  }

  /** Answers the picker that `openPicker` opens with a path or `{name, mimeType, buffer}`. */
  async pickFile(
    file: Parameters<FileChooser['setFiles']>[0],
    openPicker: () => Promise<void>,
  ) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      openPicker(),
    ]);
    await chooser.setFiles(file);
  }

  /** Waits until the app has shared something, and returns the latest share. */
  async waitForShare() {
    const share = await this.page.waitForFunction(() =>
      window.preview.device.getState().shares.at(-1),
    );
    return (await share.jsonValue())!;
  }

  async readFile({ uri }: LocalFile) {
    const bytes = await this.page.evaluate(
      async url => new Uint8Array(await (await fetch(url)).arrayBuffer()),
      uri,
    );
    return Buffer.from(bytes);
  }

  private async prepareSession({ client, token }: TestUser) {
    const user = await readData(
      client.PATCH('/me', { body: this.preferences }),
    );
    return { token, user };
  }

  private async loadPage(link?: string) {
    const query = new URLSearchParams(
      link ? { [LAUNCH_LINK_PARAMETER]: link } : {},
    );
    await this.page.goto(`/?${query}`);
    await this.page.waitForFunction(() => 'preview' in window);
  }
}
