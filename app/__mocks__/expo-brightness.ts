import { Platform } from 'react-native';
import { display } from './device/display';

export async function getBrightnessAsync() {
  return display.brightness;
}

export async function setBrightnessAsync(brightness: number) {
  display.brightness = brightness;
  display.overridden = Platform.OS === 'android';
}

export async function restoreSystemBrightnessAsync() {
  if (Platform.OS === 'android') display.restore();
}
