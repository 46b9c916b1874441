import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Layers from 'lucide-react-native/icons/layers';
import Palette from 'lucide-react-native/icons/palette';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useFormatter } from '../../hooks/useFormatter';
import { useStores } from '../../hooks/useStores';
import { ToolButton } from '../ui/ToolButton';
import type { SheetProps } from './sheets/SheetProps';
import { ToolHint } from './ToolHint';

export function Toolbar({ instrument, openSheet }: Pick<SheetProps, 'instrument' | 'openSheet'>): ReactNode {
  const { settings } = useStores();
  const { t, unit } = useFormatter();
  const tool = useStore(instrument, (state) => state.tool);
  if (tool) return <ToolHint tool={tool} onCancel={() => instrument.setTool(null)} />;
  return (
    <View role="toolbar" style={styles.toolbar}>
      <ToolButton
        icon={Crosshair}
        label={t('instrument.measure.title')}
        onPress={() => openSheet({ name: 'measure' })}
      />
      <ToolButton
        icon={Palette}
        label={t('instrument.palette.title')}
        onPress={() => openSheet({ name: 'palette' })}
      />
      <ToolButton icon={Layers} label={t('picture.title')} onPress={() => openSheet({ name: 'image' })} />
      <ToolButton
        icon={ALargeSmall}
        label={t('instrument.textSize.tool')}
        onPress={() => openSheet({ name: 'textSize' })}
      />
      <ToolButton
        icon={Thermometer}
        label="°C/°F"
        onPress={() => settings.updateSettings({ unit: unit === 'C' ? 'F' : 'C' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ toolbar: { flexDirection: 'row' } });
