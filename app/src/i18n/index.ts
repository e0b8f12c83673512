import { translate } from '@hunting/core/words';
import { en as strings } from './en';

export { strings };

/** English text from a schema, the server or the device's store, in the app's language. */
export function translated(text: string): string {
  return translate(strings.shared, text);
}
