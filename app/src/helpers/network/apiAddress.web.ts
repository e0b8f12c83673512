export function apiAddress(): string {
  return window.location.origin;
}
