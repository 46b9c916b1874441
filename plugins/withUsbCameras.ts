import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';
import type { UsbId } from '../src/utils/ports/Usb';
import { withXmlResource } from './withXmlResource';

type Named = { $: { 'android:name': string } };
type Activity = AndroidConfig.Manifest.ManifestActivity & { 'meta-data'?: Named[] };

const ATTACHED = 'android.hardware.usb.action.USB_DEVICE_ATTACHED';
const FILTER = 'device_filter';

/** The CAMERA permission implies the last two as required. The Album and reports need none of them. */
const OPTIONAL_FEATURES = [
  'android.hardware.usb.host',
  'android.hardware.camera',
  'android.hardware.camera.autofocus',
];

/** Prebuild may run over its own output, so an entry replaces its namesake. */
function replacing<Entry extends Named>(entries: Entry[] | undefined, added: Entry[]): Entry[] {
  const names = added.map(({ $ }) => $['android:name']);
  return [...(entries ?? []).filter(({ $ }) => !names.includes($['android:name'])), ...added];
}

/** Makes Android offer the app, and remember its permission, when one of these devices is plugged in. */
const withUsbCameras: ConfigPlugin<UsbId[]> = (config, ids) => {
  const devices = ids.map((id) => ({
    $: { 'vendor-id': `${id.vendorId}`, 'product-id': `${id.productId}` },
  }));
  const withFilter = withXmlResource(config, { name: FILTER, xml: { resources: { 'usb-device': devices } } });

  return withAndroidManifest(withFilter, (mod) => {
    const { manifest } = mod.modResults;
    manifest['uses-feature'] = replacing(
      manifest['uses-feature'],
      OPTIONAL_FEATURES.map((name) => ({ $: { 'android:name': name, 'android:required': 'false' } })),
    );

    const activity: Activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const filterEntry = { $: { 'android:name': ATTACHED, 'android:resource': `@xml/${FILTER}` } };
    activity['meta-data'] = replacing(activity['meta-data'], [filterEntry]);
    activity['intent-filter'] = [
      ...(activity['intent-filter'] ?? []).filter(({ action }) => action?.[0].$['android:name'] !== ATTACHED),
      { action: [{ $: { 'android:name': ATTACHED } }] },
    ];
    return mod;
  });
};

export default withUsbCameras;
