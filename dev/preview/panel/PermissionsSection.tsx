import { Choice } from './Choice';
import { Section } from './Section';
import type { PhoneState } from './usePhoneState';

const PERMISSION_LABELS = {
  notifications: 'Notifications',
  camera: 'Camera',
  photoLibrary: 'Photos',
  location: 'Location',
};

const STATUS_OPTIONS = [
  { value: 'undetermined', label: 'Not asked' },
  { value: 'granted', label: 'Allowed' },
  { value: 'denied', label: 'Denied' },
] as const;

export function PermissionsSection({ phone }: { phone: PhoneState }) {
  return (
    <Section title="Permissions" detail="A prompt is answered with Allow">
      {phone.permissions.map(({ name, status }) => (
        <Choice
          key={name}
          label={PERMISSION_LABELS[name]}
          options={STATUS_OPTIONS}
          selectedValue={status}
          onSelect={value => phone.controls.setPermission(name, value)}
        />
      ))}
    </Section>
  );
}
