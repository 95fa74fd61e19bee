export { default as settingsFile } from '@react-native-async-storage/async-storage';
