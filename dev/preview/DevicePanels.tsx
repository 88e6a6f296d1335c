import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { FakeDevice } from '../services/fakeDevice';
import { chooseFile } from './browserImages';

const SWITCHES = [
  ['isAirplaneMode', 'Airplane mode'],
  ['isForeground', 'App in the foreground'],
  ['isPhotoAccessAllowed', 'Photo access allowed'],
  ['isCalendarAccessAllowed', 'Calendar access allowed'],
] as const;
const MENUS = [
  [
    'biometricResult',
    'Biometric result',
    ['success', 'failed', 'cancelled', 'locked_out', 'unavailable', 'no_hardware'],
  ],
  ['billingOutcome', 'Billing result', ['success', 'cancel', 'failure', 'unavailable']],
] as const;

export function DeviceControls({ device, onRestart }: { device: FakeDevice; onRestart(): void }): ReactElement {
  const settings = useStore(device.settings);
  return (
    <section>
      <h2>Phone</h2>
      {SWITCHES.map(([name, label]) => (
        <label key={name}>
          <span>{label}</span>
          <input
            type="checkbox"
            checked={settings[name]}
            onChange={event => device.settings.setState({ [name]: event.target.checked })}
          />
        </label>
      ))}
      {MENUS.map(([name, label, options]) => (
        <label key={name}>
          <span>{label}</span>
          <select value={settings[name]} onChange={event => device.settings.setState({ [name]: event.target.value })}>
            {options.map(option => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      ))}
      <p>
        <button onClick={() => chooseFile().then(uri => uri && device.shareImage(uri))}>
          Share a screenshot into the app
        </button>
        <button onClick={onRestart}>Restart the app</button>
      </p>
      <input
        aria-label="Open a link"
        placeholder="Open a link: mandali://join/CODE, then Enter"
        onKeyDown={event => event.key === 'Enter' && device.openLink(event.currentTarget.value)}
      />
    </section>
  );
}

export function DeviceOutputs({ device }: { device: FakeDevice }): ReactElement {
  const outputs = useStore(device.outputs).filter(({ kind }) => kind !== 'identity');
  return (
    <section>
      <h2>Handed to the system</h2>
      {outputs.length === 0 && <small>Shares, links and calendar entries appear here.</small>}
      {outputs.slice(-4).map(({ kind, value }, index) => (
        <p key={index}>
          <b>{kind}</b>
          <small>
            {kind === 'shareFile' ? (
              <a download href={value}>
                Download
              </a>
            ) : (
              value
            )}
          </small>
        </p>
      ))}
    </section>
  );
}
