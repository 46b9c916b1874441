import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';
import { useFormatter } from '../../hooks/useFormatter';
import type { RegionType } from '../../utils/thermal/Region';
import { layout } from '../theme/layout';
import { size, space } from '../theme/tokens';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';

/** Replaces the toolbar while `tool` is active. */
export function ToolHint({ tool, onCancel }: { tool: RegionType; onCancel: () => void }): ReactNode {
  const { t } = useFormatter();
  useBackButton(onCancel);
  return (
    <View aria-live="polite" style={[layout.row, styles.hint]}>
      <Text variant="strong" colour="accent" style={layout.fill}>
        {t(`instrument.toolHints.${tool}`)}
      </Text>
      <Chip role="button" selected={false} label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { minHeight: size.target, paddingLeft: space.l, paddingRight: space.s },
});
