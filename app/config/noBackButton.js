// A browser has no back button to listen to, and react-native-web logs an error at each attempt.
export default { addEventListener: () => ({ remove() {} }) };
