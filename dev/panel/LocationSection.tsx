import { useStore } from 'zustand';
import { DEFAULT_POSITION } from '../fakes/deviceState';
import { offsetPosition } from '../offsetPosition';
import type { PreviewControls } from '../preview/previewControls';
import { Section, SettingSwitch, Switch } from './fields';
import { useWalk } from './useWalk';

const STEP_M = 20;
/** A walk ends beside the pin, inside the smallest drop radius. */
const ARRIVAL_OFFSET = { northM: -8 };
const STEP_OFFSETS = {
  North: { northM: STEP_M },
  South: { northM: -STEP_M },
  West: { eastM: -STEP_M },
  East: { eastM: STEP_M },
};

export function LocationSection({ device, mapStore }: PreviewControls) {
  const { position, accuracyM } = useStore(device);
  const { pins, isTapToMoveEnabled } = useStore(mapStore);
  const walkTo = useWalk(device);

  return (
    <Section title="Location">
      <select
        aria-label="Walk to a drop"
        value=""
        disabled={pins.length === 0}
        onChange={event =>
          walkTo(
            offsetPosition(
              pins.find(pin => pin.id === event.target.value)!,
              ARRIVAL_OFFSET,
            ),
          )
        }
      >
        <option value="">
          {pins.length > 0 ? 'Walk to a drop…' : 'Open a map to walk to a drop'}
        </option>
        {pins.map(pin => (
          <option key={pin.id} value={pin.id}>
            {pin.accessibilityLabel}
          </option>
        ))}
      </select>
      <div className="buttons">
        {Object.entries(STEP_OFFSETS).map(([label, offset]) => (
          <button
            key={label}
            onClick={() =>
              device.update({
                position: offsetPosition(position ?? DEFAULT_POSITION, offset),
              })
            }
          >
            {label}
          </button>
        ))}
      </div>
      <div className="row">
        <small>
          {position
            ? `${position.lat.toFixed(5)}, ${position.lng.toFixed(5)}`
            : 'No fix'}
        </small>
        <button onClick={() => device.update({ position: DEFAULT_POSITION })}>
          Back to Lisbon
        </button>
      </div>
      <label className="row">
        Accuracy: {accuracyM} m
        <input
          type="range"
          min={5}
          max={150}
          step={5}
          value={accuracyM}
          onChange={event =>
            device.update({ accuracyM: event.target.valueAsNumber })
          }
        />
      </label>
      <Switch
        label="Tap the map to move"
        isOn={isTapToMoveEnabled}
        onChange={isOn => mapStore.setState({ isTapToMoveEnabled: isOn })}
      />
      <SettingSwitch
        device={device}
        name="isLocationEnabled"
        label="Location services"
      />
      <SettingSwitch
        device={device}
        name="isLocationMocked"
        label="Mock location flag"
      />
    </Section>
  );
}
