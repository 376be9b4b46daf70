import type { PropsWithChildren } from 'react';
import { useStore } from 'zustand';
import type { FakeDevice } from '../fakes/createFakeDevice';
import type { DeviceSettings } from '../fakes/deviceState';

type BooleanSettingName = Extract<
  keyof DeviceSettings,
  `is${string}` | `has${string}`
>;

export function Section({
  title,
  children,
}: PropsWithChildren<{ title: string }>) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function Switch({ label, isOn, onChange }: SwitchProps) {
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

interface SettingSwitchProps {
  device: FakeDevice;
  name: BooleanSettingName;
  label: string;
}

export function SettingSwitch({ device, name, label }: SettingSwitchProps) {
  const isOn = useStore(device, state => state[name]);
  return (
    <Switch
      label={label}
      isOn={isOn}
      onChange={value => device.update({ [name]: value })}
    />
  );
}

interface SelectProps<Value> {
  label: string;
  value: Value;
  options: readonly Value[];
  onChange(value: Value): void;
}

export function Select<Value extends string>(props: SelectProps<Value>) {
  return (
    <label className="row">
      {props.label}
      <select
        value={props.value}
        onChange={event => props.onChange(event.target.value as Value)}
      >
        {props.options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
