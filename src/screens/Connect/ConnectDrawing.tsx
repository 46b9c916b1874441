import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colours, type Colour } from '../../components/theme/tokens';

/** A line drawing of a phone and a camera, connected if `plugged`. */
export function ConnectDrawing({ plugged, colour }: { plugged: boolean; colour: Colour }): ReactNode {
  return (
    <View aria-hidden style={styles.drawing}>
      <Svg width="100%" height="100%" viewBox="0 0 160 200" style={StyleSheet.absoluteFill}>
        <G fill="none" strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
          <G stroke={colours.outline}>
            <Rect x={42} y={4} width={76} height={136} rx={12} />
            <Path d="M72 14h16" />
          </G>
          <G stroke={plugged ? colours[colour] : colours.outline}>
            <Circle cx={80} cy={72} r={13} />
            <Path d="M80 50v14M80 80v14M58 72h14M88 72h14" />
          </G>
          <G stroke={colours[colour]} transform={`translate(0 ${plugged ? 143 : 170})`}>
            <Rect x={56} y={0} width={48} height={26} rx={7} />
            <Circle cx={80} cy={13} r={6.5} />
            {!plugged && <Path d="M73 0v-9h14v9M36 8v-20m-6 6 6-6 6 6M124 8v-20m-6 6 6-6 6 6" />}
          </G>
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ drawing: { flexGrow: 1, minHeight: 72, maxHeight: 260 } });
