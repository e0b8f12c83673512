import { StyleSheet } from 'react-native';
import { radius } from '../../../theme';

/** Three fit across a 320 px screen. */
export const TILE_SIDE = 88;

export const styles = StyleSheet.create({
  tile: { width: TILE_SIDE, minHeight: TILE_SIDE, borderRadius: radius.card },
  photo: { flex: 1, borderRadius: radius.card },
});
