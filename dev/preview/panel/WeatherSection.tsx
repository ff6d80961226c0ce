import { Choice } from './Choice';
import { Section } from './Section';
import type { PhoneState } from './usePhoneState';

const VALUE_FIELDS = [
  { key: 'tempC', label: '°C', min: -40, max: 50 },
  { key: 'humidityPct', label: 'Humidity %', min: 0, max: 100 },
  { key: 'uvIndex', label: 'UV', min: 0, max: 14 },
  { key: 'rainChancePct', label: 'Rain %', min: 0, max: 100 },
] as const;

const OUTCOME_OPTIONS = [
  { value: 'succeed', label: 'Answers' },
  { value: 'fail', label: 'Fails' },
  { value: 'refuse', label: 'Refuses' },
] as const;

const DELAY_OPTIONS = [
  { value: 0, label: 'None' },
  { value: 2000, label: '2 s' },
  { value: 10_000, label: '10 s' },
];

const NETWORK_OPTIONS = [
  { value: false, label: 'Online' },
  { value: true, label: 'Offline' },
];

export function WeatherSection({ phone }: { phone: PhoneState }) {
  const { controls, conditions } = phone;
  const { weather, outcome, delayMs } = conditions.weather;

  return (
    <Section title="Weather" detail="The app caches it for 3 hours">
      <div className="fields">
        {VALUE_FIELDS.map(({ key, label, min, max }) => (
          <label key={key}>
            {label}
            <input
              type="number"
              min={min}
              max={max}
              step="any"
              required
              defaultValue={weather[key] ?? ''}
              onChange={({ target }) => {
                if (target.validity.valid) {
                  const value = target.valueAsNumber;
                  controls.setWeather({
                    weather: { ...weather, [key]: value },
                  });
                }
              }}
            />
          </label>
        ))}
      </div>
      <Choice
        label="Service"
        options={OUTCOME_OPTIONS}
        selectedValue={outcome}
        onSelect={value => controls.setWeather({ outcome: value })}
      />
      <Choice
        label="Delay"
        options={DELAY_OPTIONS}
        selectedValue={delayMs}
        onSelect={value => controls.setWeather({ delayMs: value })}
      />
      <Choice
        label="Network"
        options={NETWORK_OPTIONS}
        selectedValue={conditions.isOffline}
        onSelect={controls.setOffline}
      />
    </Section>
  );
}
