import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';
import { withXmlResource } from './withXmlResource';

const RULES = 'data_extraction_rules';
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

/** From Android 12, `allowBackup="false"` no longer stops a transfer to another phone. These rules do. */
const withoutDataExtraction: ConfigPlugin = (config) => {
  const nothing = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
  const xml = { 'data-extraction-rules': { 'cloud-backup': nothing, 'device-transfer': nothing } };

  return withAndroidManifest(withXmlResource(config, { name: RULES, xml }), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES}`;
    return mod;
  });
};

export default withoutDataExtraction;
