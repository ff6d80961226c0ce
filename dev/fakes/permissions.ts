import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../src/services/permissions';

export const PERMISSION_NAMES: readonly PermissionName[] = [
  'notifications',
  'camera',
  'photoLibrary',
  'location',
];

type PromptAnswer = Exclude<PermissionStatus, 'undetermined'>;

/** Every permission starts undetermined, and its prompt is answered with `granted`. */
export interface FakePermissions extends Permissions {
  /** The name passed to each `request` call. */
  requests: PermissionName[];
  openSettingsCount: number;
  setStatus(name: PermissionName, status: PermissionStatus): void;
  /** Sets the user's answer to the prompt, which appears only while the status is undetermined. */
  setPromptAnswer(name: PermissionName, answer: PromptAnswer): void;
}

export function createFakePermissions(
  statuses = new Map<string, PermissionStatus>(),
): FakePermissions {
  const answers = new Map<PermissionName, PromptAnswer>();

  function getStatus(name: PermissionName): PermissionStatus {
    return statuses.get(name) ?? 'undetermined';
  }

  const permissions: FakePermissions = {
    requests: [],
    openSettingsCount: 0,
    getStatus: async name => getStatus(name),
    async request(name) {
      permissions.requests.push(name);
      if (getStatus(name) === 'undetermined') {
        statuses.set(name, answers.get(name) ?? 'granted');
      }
      return getStatus(name);
    },
    async openSettings() {
      permissions.openSettingsCount += 1;
    },
    setStatus(name, status) {
      statuses.set(name, status);
    },
    setPromptAnswer(name, answer) {
      answers.set(name, answer);
    },
  };
  return permissions;
}
