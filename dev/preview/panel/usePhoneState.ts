import { useCallback, useEffect, useState, type RefObject } from 'react';
import { PERMISSION_NAMES } from '../../fakes/permissions';

const POLL_INTERVAL_MS = 300;

async function readPhoneState({ services, controls }: Window['sprigday']) {
  const permissions = await Promise.all(
    PERMISSION_NAMES.map(async name => ({
      name,
      status: await services.permissions.getStatus(name),
    })),
  );
  return {
    services,
    controls,
    permissions,
    conditions: controls.getConditions(),
    now: services.clock.now(),
    displayed: services.notifications.getDisplayed(),
    scheduled: services.notifications.getScheduled(),
  };
}

export type PhoneState = Awaited<ReturnType<typeof readPhoneState>>;

/** Follows the stand-ins in `frameRef`. The state is null until the app has started. */
export function usePhoneState(frameRef: RefObject<HTMLIFrameElement | null>) {
  const [phone, setPhone] = useState<PhoneState | null>(null);

  const refreshPhone = useCallback(async () => {
    const preview = frameRef.current?.contentWindow?.sprigday;
    if (preview) {
      window.sprigday = preview;
      setPhone(await readPhoneState(preview));
    }
  }, [frameRef]);

  useEffect(() => {
    const timer = setInterval(refreshPhone, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [refreshPhone]);

  return { phone, refreshPhone };
}
