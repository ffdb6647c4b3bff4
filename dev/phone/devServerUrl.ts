import { NativeModules } from 'react-native';

/** Returns the origin of the dev server on the machine that runs Metro. */
export function getDevServerUrl(): string {
  const { scriptURL } = NativeModules.SourceCode.getConstants();
  return `http://${new URL(scriptURL).hostname}:8080`;
}
