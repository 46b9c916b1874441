import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Instrument } from '../../store/instrument';
import { Readouts, type ReadoutName } from '../instrument/Readouts';
import { ReadingSheet } from '../instrument/sheets/ReadingSheet';
import { ThermalPicture } from '../instrument/ThermalPicture';
import { Screen } from '../ui/Screen';

interface Props extends ComponentProps<typeof Screen> {
  instrument: Instrument;
  pictureOverlay?: ReactNode;
}

/** The layout shared by live analysis and playback: readouts, thermal image, then `children`. */
export function AnalysisLayout({
  instrument,
  pictureOverlay,
  overlay,
  children,
  ...screen
}: Props): ReactNode {
  const [readout, setReadout] = useState<ReadoutName | null>(null);
  return (
    <Screen
      {...screen}
      overlay={
        readout ? (
          <ReadingSheet instrument={instrument} readout={readout} onClose={() => setReadout(null)} />
        ) : (
          overlay
        )
      }
    >
      <View style={styles.imageRow}>
        <ThermalPicture instrument={instrument}>{pictureOverlay}</ThermalPicture>
        <Readouts vertical instrument={instrument} onPress={setReadout} />
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ imageRow: { flex: 1, flexDirection: 'row' } });
