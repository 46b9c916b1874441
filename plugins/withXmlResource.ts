import { AndroidConfig, withDangerousMod, XML, type ConfigPlugin } from 'expo/config-plugins';
import { join } from 'node:path';

/** Writes the file that a manifest names as `@xml/<name>`. */
export const withXmlResource: ConfigPlugin<{ name: string; xml: XML.XMLObject }> = (config, { name, xml }) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const resources = await AndroidConfig.Paths.getResourceFolderAsync(mod.modRequest.projectRoot);
      await XML.writeXMLAsync({ path: join(resources, 'xml', `${name}.xml`), xml });
      return mod;
    },
  ]);
