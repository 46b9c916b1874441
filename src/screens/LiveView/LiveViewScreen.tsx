import { useNavigation } from '@react-navigation/native';
import Usb from 'lucide-react-native/icons/usb';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { InstrumentScreen } from '../../components/instrument/InstrumentScreen';
import { RecordingTimer } from '../../components/instrument/RecordingTimer';
import { StreamStatus } from '../../components/instrument/StreamStatus';
import { ListRow } from '../../components/ui/ListRow';
import { Plate } from '../../components/ui/Plate';
import { Sheet } from '../../components/ui/Sheet';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsRecording } from '../../hooks/useIsRecording';
import { useLiveInstrument } from '../../hooks/useLiveInstrument';
import { DESTINATIONS } from '../destinations';
import { CaptureBar } from './CaptureBar';

function MenuSheet({ onClose }: { onClose: () => void }): ReactNode {
  const navigation = useNavigation();
  const { t } = useFormatter();
  return (
    <Sheet title={t('live.menu')} onClose={onClose}>
      <View>
        {DESTINATIONS.map(({ route, icon, title }) => (
          <ListRow
            key={route}
            icon={icon}
            title={t(title)}
            onPress={() => {
              onClose();
              navigation.navigate(route);
            }}
          />
        ))}
        <ListRow icon={Usb} title={t('live.camera')} onPress={navigation.goBack} />
      </View>
    </Sheet>
  );
}

export function LiveViewScreen(): ReactNode {
  const instrument = useLiveInstrument();
  const isRecording = useIsRecording();
  const [menuOpen, setMenuOpen] = useState(false);
  return (
    <InstrumentScreen
      instrument={instrument}
      pictureOverlay={
        <>
          <StreamStatus />
          {isRecording && (
            <Plate>
              <RecordingTimer />
            </Plate>
          )}
        </>
      }
      overlay={menuOpen && <MenuSheet onClose={() => setMenuOpen(false)} />}
    >
      <CaptureBar onMenu={() => setMenuOpen(true)} />
    </InstrumentScreen>
  );
}
