import { Platform } from 'react-native';
import Config from 'react-native-config';

export const PLATFORMS = ['ios', 'android'] as const;

export function setPlatform(os: 'ios' | 'android', androidApiLevel = 35) {
  Object.defineProperties(Platform, {
    OS: { configurable: true, value: os },
    Version: {
      configurable: true,
      value: os === 'ios' ? '18.0' : androidApiLevel,
    },
  });
}

/** Replaces the variables that react-native-config compiles into the app. */
export function setBuildVariables(variables: Record<string, string>) {
  Object.keys(Config).forEach(name => delete Config[name]);
  Object.assign(Config, variables);
}

/** An error as a native module rejects with it. */
export function createNativeError(code: string, message = code) {
  return Object.assign(new Error(message), { code });
}
