import PhoneEnvironment from '@react-native/jest-preset/jest/react-native-env';
import { startStandIn, type RunningServer } from '../../../testing/standIn';

/** A stand-in for each test file, so that no file meets what another left on the server. */
export default class PhoneWithServer extends PhoneEnvironment {
  server?: RunningServer;

  async setup() {
    await super.setup();
    this.server = await startStandIn();
    this.global.process.env.STAND_IN_URL = this.server.url;
  }

  async teardown() {
    await this.server?.stop();
    await super.teardown();
  }
}
