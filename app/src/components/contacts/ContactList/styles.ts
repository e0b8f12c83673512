import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
