import { type ConfigPlugin, withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';

const ENTITLEMENT_KEY = 'com.apple.developer.private-cloud-compute';
/** Read by `BriefPolishModule.swift`. */
const INFO_PLIST_KEY = 'TillmarkPolishEnabled';

/** Deletes a disabled key, because prebuild can start from the files of an earlier run. */
function setFlag(plist: Record<string, unknown>, key: string, isEnabled: boolean) {
  if (isEnabled) plist[key] = true;
  else delete plist[key];
}

/** Sets the Private Cloud Compute entitlement and the key that tells Swift the app has it. */
const withPolishEntitlement: ConfigPlugin<{ isEnabled: boolean }> = (config, { isEnabled }) => {
  const entitledConfig = withEntitlementsPlist(config, (modConfig) => {
    setFlag(modConfig.modResults, ENTITLEMENT_KEY, isEnabled);
    return modConfig;
  });
  return withInfoPlist(entitledConfig, (modConfig) => {
    setFlag(modConfig.modResults, INFO_PLIST_KEY, isEnabled);
    return modConfig;
  });
};

export default withPolishEntitlement;
