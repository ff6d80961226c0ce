import { useRef } from 'react';
import { ClockSection } from './ClockSection';
import { GardenSection } from './GardenSection';
import { NotificationsSection } from './NotificationsSection';
import { PermissionsSection } from './PermissionsSection';
import { usePhoneState } from './usePhoneState';
import { WeatherSection } from './WeatherSection';

/** The status bar and home indicator of a 390 × 844 phone. */
const PHONE_INSETS = '47,34';

function getFrameUrl(): string {
  const parameters = new URLSearchParams(window.location.search);
  parameters.set('insets', PHONE_INSETS);
  return `?${parameters}`;
}

export function Desktop() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const { phone, refreshPhone } = usePhoneState(frameRef);

  return (
    <main className="desktop">
      <div className="phone">
        <iframe ref={frameRef} title="Sprigday" src={getFrameUrl()} />
      </div>
      <aside className="panel" onClick={refreshPhone} onChange={refreshPhone}>
        <header>
          <h1>Sprigday preview</h1>
          <p>The phone app in a browser. These controls act as the phone.</p>
        </header>
        {phone && (
          <div className="sections">
            <GardenSection phone={phone} />
            <ClockSection phone={phone} />
            <PermissionsSection phone={phone} />
            <WeatherSection phone={phone} />
            <NotificationsSection phone={phone} />
          </div>
        )}
      </aside>
    </main>
  );
}
