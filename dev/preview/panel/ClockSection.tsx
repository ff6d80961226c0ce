import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { Section } from './Section';
import type { PhoneState } from './usePhoneState';

export function ClockSection({ phone }: { phone: PhoneState }) {
  const { controls, conditions, now } = phone;
  // Holds the input while it is being edited, so that the running clock does not overwrite it.
  const [draft, setDraft] = useState<string | null>(null);
  const isOverridden = conditions.clockOffsetMs !== 0;

  return (
    <Section
      title="Date and time"
      detail={isOverridden ? format(now, 'EEEE') : 'Follows the browser'}
    >
      <input
        type="datetime-local"
        aria-label="Device date and time"
        min="2000-01-01T00:00"
        max="2099-12-31T23:59"
        required
        value={draft ?? format(now, "yyyy-MM-dd'T'HH:mm")}
        onChange={({ target }) => {
          setDraft(target.value);
          if (target.validity.valid) {
            controls.setNow(target.value);
          }
        }}
        onBlur={() => setDraft(null)}
      />
      <div className="buttons">
        <button onClick={() => controls.setNow(+addHours(now, 1))}>
          +1 hour
        </button>
        <button onClick={() => controls.setNow(+addDays(now, 1))}>
          +1 day
        </button>
        <button onClick={() => controls.setNow(+addDays(now, 7))}>
          +1 week
        </button>
        <button disabled={!isOverridden} onClick={() => controls.setNow(null)}>
          Reset
        </button>
      </div>
    </Section>
  );
}
