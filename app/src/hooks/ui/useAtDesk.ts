import { useWindowDimensions } from 'react-native';

const DESK_WIDTH = 960;

/** There is room for two panes side by side. */
export function useAtDesk(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= DESK_WIDTH;
}
