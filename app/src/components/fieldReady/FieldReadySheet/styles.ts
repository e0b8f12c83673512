import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  texts: { flex: 1 },
});
