import type { LucideIcon } from 'lucide-react-native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Menu, MenuOptions, MenuTrigger } from 'react-native-popup-menu';
import { layout } from '../../components/theme/layout';
import { colours, radius, size, space } from '../../components/theme/tokens';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Touchable } from '../../components/ui/Touchable';
import { useBackButton } from '../../hooks/useBackButton';

export interface MenuAction {
  readonly icon: LucideIcon;
  readonly title: string;
  readonly onSelect: () => unknown;
}

function BackButtonHandler({ onBack }: { onBack: () => void }): null {
  useBackButton(onBack);
  return null;
}

export function CaptureMenu({
  label,
  actions,
}: {
  label: string;
  actions: readonly MenuAction[];
}): ReactNode {
  const [opened, setOpened] = useState(false);
  const closeMenu = (): void => setOpened(false);
  return (
    <Menu opened={opened} onBackdropPress={closeMenu} style={styles.menu}>
      <MenuTrigger
        onPress={() => setOpened(true)}
        customStyles={{
          TriggerTouchableComponent: Touchable,
          triggerTouchable: { 'aria-label': label },
          triggerWrapper: [layout.centred, styles.trigger],
        }}
      >
        <View style={styles.disc}>
          <Icon icon={EllipsisVertical} size={20} />
        </View>
      </MenuTrigger>
      <MenuOptions optionsContainerStyle={styles.options}>
        <View role="menu">
          {actions.map(({ icon, title, onSelect }) => (
            <ListRow
              key={title}
              role="menuitem"
              icon={icon}
              title={title}
              trailing={false}
              onPress={() => {
                closeMenu();
                onSelect();
              }}
            />
          ))}
        </View>
      </MenuOptions>
      {opened && <BackButtonHandler key="back" onBack={closeMenu} />}
    </Menu>
  );
}

const styles = StyleSheet.create({
  menu: { position: 'absolute', right: 0, bottom: 0 },
  trigger: { width: size.chip, height: size.chip },
  disc: { padding: space.xs, borderRadius: radius.sheet, backgroundColor: colours.plate },
  options: {
    width: 250,
    paddingHorizontal: space.l,
    borderRadius: radius.control,
    backgroundColor: colours.raised,
    elevation: 0,
    boxShadow: 'none',
  },
});
