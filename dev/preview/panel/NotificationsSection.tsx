import { format } from 'date-fns/format';
import { Section } from './Section';
import type { PhoneState } from './usePhoneState';

export function NotificationsSection({ phone }: { phone: PhoneState }) {
  const { displayed, scheduled, services } = phone;
  const rows = [
    ...displayed.map(notification => ({ ...notification, state: 'Shown' })),
    ...scheduled.map(notification => ({ ...notification, state: 'Pending' })),
  ];

  return (
    <Section title="Notifications" detail={`${scheduled.length} pending`}>
      {rows.length === 0 ? (
        <p>Add a plant to schedule its reminders.</p>
      ) : (
        <ul className="notifications">
          {rows.map(({ id, channel, fireAt, title, body, state }) => (
            <li key={`${state} ${id}`}>
              <small>
                {state} · {format(fireAt, 'EEE d MMM, HH:mm')}
              </small>
              <strong>{title}</strong>
              <p>{body}</p>
              <div className="buttons">
                <button onClick={() => services.notifications.press(id)}>
                  Tap
                </button>
                {channel === 'watering' && (
                  <button
                    onClick={() => services.notifications.pressWaterAll(id)}
                  >
                    Water all
                  </button>
                )}
              </div>
            </li>
          ))}
        </ul>
      )}
    </Section>
  );
}
