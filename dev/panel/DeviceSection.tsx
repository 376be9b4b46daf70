import { useStore } from 'zustand';
import type {
  PermissionName,
  PermissionStatus,
} from '../../src/services/permissions.service';
import type { PreviewControls } from '../preview/previewControls';
import { Section, Select, SettingSwitch } from './fields';

const STATUSES = ['granted', 'denied', 'blocked'] as const;
const PERMISSIONS: [PermissionName, string, readonly PermissionStatus[]][] = [
  ['location', 'Location', [...STATUSES, 'approximate']],
  ['camera', 'Camera', STATUSES],
  ['notifications', 'Notifications', STATUSES],
  ['photoLibrary', 'Saving photos', STATUSES],
];

export function DeviceSection({ device }: PreviewControls) {
  const { arTrackingState, permissions, promptResponse } = useStore(device);
  return (
    <>
      <Section title="Device">
        <SettingSwitch device={device} name="isOnline" label="Online" />
        <SettingSwitch device={device} name="hasCamera" label="Camera works" />
        <SettingSwitch
          device={device}
          name="hasLargeFont"
          label="Font at 200%"
        />
        <SettingSwitch
          device={device}
          name="isArSupported"
          label="AR supported"
        />
        <Select
          label="AR tracking"
          value={arTrackingState}
          options={['tracking', 'initializing', 'failed']}
          onChange={value => device.update({ arTrackingState: value })}
        />
      </Section>
      <Section title="Permissions">
        {PERMISSIONS.map(([name, label, options]) => (
          <Select
            key={name}
            label={label}
            value={permissions[name]}
            options={options}
            onChange={status =>
              device.update({ permissions: { [name]: status } })
            }
          />
        ))}
        <Select
          label="Result of a prompt"
          value={promptResponse}
          options={STATUSES}
          onChange={value => device.update({ promptResponse: value })}
        />
      </Section>
    </>
  );
}
