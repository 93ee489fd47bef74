import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/** ML Kit finds the backend for its usage metrics through this service's metadata. */
const UPLOADER_SERVICE =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/** Tells the manifest merger to drop the service that ML Kit's own manifest declares. */
const withMlKitUploaderRemoved: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$['android:name'] !== UPLOADER_SERVICE,
    );
    const removal = { 'android:name': UPLOADER_SERVICE, 'tools:node': 'remove' };
    application.service = [...otherServices, { $: removal }];
    return modConfig;
  });

export default withMlKitUploaderRemoved;
