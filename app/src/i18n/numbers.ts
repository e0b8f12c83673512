export function whole(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function counted(count: number, noun: string): string {
  return `${whole(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function hectares(area: number): string {
  return `${area < 100 ? area.toFixed(area < 1 ? 2 : 1) : whole(area)}\u00a0ha`;
}
