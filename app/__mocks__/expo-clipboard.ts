import { handover } from './device/handover';

export async function setStringAsync(text: string): Promise<boolean> {
  handover.clipboard = text;
  return true;
}
