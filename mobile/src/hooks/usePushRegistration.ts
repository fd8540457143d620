import { skipToken, useQuery } from '@tanstack/react-query';
import { savePushId } from '@/lib/api/alerts';
import { useServices, type PushService } from '@/lib/services';

async function registerDevice(pushService: PushService): Promise<'granted' | 'denied'> {
  const pushId = await pushService.register();
  if (!pushId) return 'denied';
  await savePushId(pushId);
  return 'granted';
}

/** Registers again on each return to the foreground, which picks up a change made in Settings. */
export function usePushRegistration(): { isPermissionDenied: boolean } {
  const { pushService } = useServices();
  const { data: permission } = useQuery({
    queryKey: ['push-registration'],
    queryFn: pushService ? () => registerDevice(pushService) : skipToken,
    meta: { persist: false },
  });
  return { isPermissionDenied: permission === 'denied' };
}
