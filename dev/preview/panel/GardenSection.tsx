import { useState } from 'react';
import type { SampleGardenName } from '../../sampleGardens/types';
import { Section } from './Section';
import type { PhoneState } from './usePhoneState';

const SAMPLE_GARDENS: { name: SampleGardenName; label: string }[] = [
  { name: 'demo', label: 'Demo' },
  { name: 'typical', label: '60 plants' },
  { name: 'large', label: '600 plants' },
];

export function GardenSection({ phone: { controls } }: { phone: PhoneState }) {
  const [isBusy, setIsBusy] = useState(false);

  async function loadSampleGarden(name: SampleGardenName) {
    setIsBusy(true);
    await controls.loadSampleGarden(name);
    window.location.reload();
  }

  async function reinstallApp() {
    setIsBusy(true);
    await controls.clearStorage();
    window.location.assign(window.location.pathname);
  }

  return (
    <Section
      title="Sample gardens"
      detail={isBusy ? 'Loading…' : 'Replaces your plants'}
    >
      <fieldset className="buttons" disabled={isBusy}>
        {SAMPLE_GARDENS.map(({ name, label }) => (
          <button key={name} onClick={() => loadSampleGarden(name)}>
            {label}
          </button>
        ))}
      </fieldset>
      <fieldset className="buttons" disabled={isBusy}>
        <button onClick={() => window.location.reload()}>Restart app</button>
        <button onClick={reinstallApp}>Fresh install</button>
      </fieldset>
    </Section>
  );
}
