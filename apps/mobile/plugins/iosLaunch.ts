// Adds two steps to the launch of the generated iOS app.
import type { ConfigPlugin } from 'expo/config-plugins.js';
import { withAppDelegate } from 'expo/config-plugins.js';

const END_OF_LAUNCH = '    return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

const STEPS = `    // Documents holds the session and the downloads. Neither belongs in a backup.
    if var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? documents.setResourceValues(values)
    }

    // React Native starts when a scene connects, and a background wake connects none. Under scenes every launch
    // begins in the background state, so only waiting tells them apart. A later scene uses the same host.
    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      if application.connectedScenes.isEmpty {
        factory.rootViewFactory.initializeReactHost(
          launchOptions: launchOptions,
          bundleConfiguration: factory.bundleConfiguration,
          devMenuConfiguration: factory.devMenuConfiguration ?? RCTDevMenuConfiguration.default())
      }
    }

`;

const withIosLaunch: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(END_OF_LAUNCH))
      throw new Error('AppDelegate.swift has changed: update plugins/iosLaunch.ts');
    if (!contents.includes(STEPS)) mod.modResults.contents = contents.replace(END_OF_LAUNCH, STEPS + END_OF_LAUNCH);
    return mod;
  });

export default withIosLaunch;
