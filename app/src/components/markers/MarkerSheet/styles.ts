import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  link: { alignSelf: 'flex-start' },
});
