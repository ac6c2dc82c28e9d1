import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The machine that serves the app also runs the emulators. */
export const DEV_HOST = Platform.OS === 'web' ? window.location.hostname : Constants.expoConfig.hostUri.split(':')[0];
