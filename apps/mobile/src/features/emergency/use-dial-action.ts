import { useServices } from '../../services/services.ts';
import { showToast } from '../../ui/toast.tsx';
import { useAction, type Action } from '../../ui/use-action.ts';

/** Opens a tel: or sms: URL. A device that cannot, such as a tablet, shows `displayNumber`. */
export function useDialAction(displayNumber: string): Action<[url: string]> {
  const { linkOpener } = useServices();
  return useAction(
    (url: string) => linkOpener.openUrl(url),
    () => showToast(`That didn't start. Dial ${displayNumber} on any phone.`),
  );
}
