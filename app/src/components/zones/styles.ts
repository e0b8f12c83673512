import { StyleSheet } from 'react-native';
import { styles as groundsMap } from '../grounds/GroundsMap/styles';

export const styles = StyleSheet.create({
  stillMap: groundsMap.frame,
  layerMap: { ...groundsMap.frame, height: 300 },
});
