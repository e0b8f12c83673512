import { appState } from '../../__mocks__/device/appState';
import { display } from '../../__mocks__/device/display';
import { brightenScreen } from '../../src/helpers/offers/brightScreen';

async function brightnessAfter(change: () => void): Promise<number> {
  change();
  await new Promise(setImmediate);
  return display.brightness;
}

test('the brightness is put back as the app starts to leave, and raised if it stays', async () => {
  const usual = display.brightness;
  const release = brightenScreen();
  expect(await brightnessAfter(() => appState.change('inactive'))).toBe(usual);
  expect(await brightnessAfter(() => appState.change('active'))).toBe(1);
  expect(await brightnessAfter(release)).toBe(usual);
  expect(await brightnessAfter(() => appState.change('active'))).toBe(usual);
});
