import { strings } from '../../i18n';
import { toast } from '../ui/toast';

/** A page cannot open the browser's settings, so it says where they are. */
export async function openLocationSettings(): Promise<void> {
  toast.info(strings.map.browserSettings, strings.map.browserSettingsDetail);
}
