import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { layout } from '../../components/theme/layout';
import { colours, size, space, type Colour } from '../../components/theme/tokens';
import { PropertyList } from '../../components/ui/PropertyList';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useFormatter } from '../../hooks/useFormatter';
import { useStores } from '../../hooks/useStores';
import type { ConnectionPhase } from '../../store/connection';
import { formatDeviceProperties } from '../../utils/i18n/formatDeviceProperties';
import type { Formatter } from '../../utils/i18n/Formatter';
import { ConnectDrawing } from './ConnectDrawing';

function describePhase(
  phase: ConnectionPhase,
  { t, error }: Formatter,
): { title: string; hint?: string; colour: Colour } {
  switch (phase.type) {
    case 'connected':
      return { title: t('live.connect.connected'), colour: 'accent' };
    case 'permissionDenied':
      return {
        title: t('live.connect.denied'),
        hint: t(`live.connect.deniedHint.${phase.permission}`),
        colour: 'warn',
      };
    case 'failed': {
      const title = t(
        phase.error.code === 'camera/unsupported' ? 'live.connect.unsupported' : 'live.connect.failed',
      );
      return { title, hint: error(phase.error), colour: 'danger' };
    }
    default:
      return {
        title: t(`live.connect.${phase.type}`),
        hint: t(`live.connect.${phase.type}Hint`),
        colour: 'text',
      };
  }
}

export function ConnectionStatus(): ReactNode {
  const { connection, notices, phone } = useStores();
  const format = useFormatter();
  const phase = useStore(connection, (state) => state.phase);
  const { title, hint, colour } = describePhase(phase, format);
  const busy = phase.type === 'connecting' || phase.type === 'requestingPermission';

  function copyDiagnostics(): void {
    phone
      .copyText(connection.getDiagnostics())
      .then(() => notices.showInfo(({ t }) => t('live.connect.diagnosticsCopied')), notices.showError);
  }

  return (
    <View style={styles.status}>
      <ConnectDrawing plugged={phase.type !== 'detached'} colour={colour} />
      <View aria-live="polite" style={[layout.row, layout.centred]}>
        {busy && <ActivityIndicator aria-hidden color={colours.accent} />}
        <Text role="heading" variant="title" centred style={layout.shrink}>
          {title}
        </Text>
      </View>
      {hint !== undefined && (
        <Text colour="muted" centred>
          {hint}
        </Text>
      )}
      {phase.type === 'connected' && <PropertyList properties={formatDeviceProperties(phase.info, format)} />}
      <Touchable onPress={copyDiagnostics} style={[layout.row, styles.diagnostics]}>
        <Icon icon={Copy} colour="muted" size={16} />
        <Text variant="label">{format.t('live.connect.copyDiagnostics')}</Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, justifyContent: 'center', gap: space.s },
  diagnostics: { alignSelf: 'center', minHeight: size.chip, paddingHorizontal: space.l },
});
