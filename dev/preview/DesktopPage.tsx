import { type ReactElement, useEffect, useRef, useState } from 'react';
import type { FakeDevice } from '../services/fakeDevice';
import { DeviceControls, DeviceOutputs } from './DevicePanels';
import { AccountList, SmsInbox } from './LoginPanels';

/** The phone frame and the control panel. The app runs in an iframe, which gives it a phone-sized window. */
export function DesktopPage(): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  const [device, setDevice] = useState<FakeDevice>();
  useEffect(() => {
    const readDevice = (): void => setDevice(frame.current?.contentWindow?.device);
    window.addEventListener('deviceready', readDevice);
    return () => window.removeEventListener('deviceready', readDevice);
  }, []);
  return (
    <main className="desktop">
      <iframe ref={frame} className="phone" title="Phone" src="/" />
      <aside className="panel">
        <h1>Mandali preview</h1>
        <AccountList />
        <SmsInbox />
        {device && <DeviceControls device={device} onRestart={() => frame.current?.contentWindow?.location.reload()} />}
        {device && <DeviceOutputs device={device} />}
      </aside>
    </main>
  );
}
