/** Breaks long work into steps, between which touches and frames get their turn. */
export function letScreenDraw(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
