import { runReactNative } from '../reactNativeCli';

interface ProjectConfig {
  project: {
    android: { applicationId: string };
    ios: { xcodeProject: { name: string } };
  };
  dependencies: Record<
    string,
    {
      root: string;
      platforms: {
        android: { sourceDir: string } | null;
        ios: { podspecPath: string } | null;
      };
    }
  >;
}

export function readProjectConfig(): ProjectConfig {
  return JSON.parse(runReactNative('config'));
}
