import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { layout } from '../../components/theme/layout';
import { space } from '../../components/theme/tokens';
import { Button } from '../../components/ui/Button';
import { GuideButton } from '../../components/ui/GuideButton';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { useStores } from '../../hooks/useStores';
import { DESTINATIONS } from '../destinations';
import { ConnectionStatus } from './ConnectionStatus';

export function ConnectScreen(): ReactNode {
  const navigation = useNavigation();
  const { connection, notices, phone } = useStores();
  const { t } = useFormatter();
  const { phase, device } = useStore(connection);
  const connected = device !== null;

  useEffect(() => {
    if (connected && navigation.isFocused()) navigation.navigate('LiveView');
  }, [connected, navigation]);

  const footer = connected ? (
    <Button fill kind="primary" label={t('live.open')} onPress={() => navigation.navigate('LiveView')} />
  ) : (
    (phase.type === 'permissionDenied' || phase.type === 'failed') && (
      <>
        {phase.type === 'permissionDenied' && (
          <Button
            fill
            label={t('live.connect.appSettings')}
            onPress={() => phone.openAppSettings().catch(notices.showError)}
          />
        )}
        <Button fill kind="primary" label={t('common.retry')} onPress={connection.connect} />
      </>
    )
  );

  return (
    <Screen scrollable footer={footer}>
      <View style={[layout.row, styles.header]}>
        <Text variant="title" style={layout.fill}>
          Kelvmark
        </Text>
        <GuideButton page="connecting" />
      </View>
      <ConnectionStatus />
      <View style={layout.wrap}>
        {DESTINATIONS.map(({ route, icon, title }) => (
          <View key={route} style={styles.tile}>
            <Button stacked icon={icon} label={t(title)} onPress={() => navigation.navigate(route)} />
          </View>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { marginVertical: -space.l, marginRight: -space.l },
  tile: { flexGrow: 1, flexBasis: '40%' },
});
