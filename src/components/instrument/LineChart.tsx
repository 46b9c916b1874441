import { Canvas, Group, Path } from '@shopify/react-native-skia';
import { ticks } from 'd3-array';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { useSize } from '../../hooks/useSize';
import { createPlot, separatePositions, type PlotPoint } from '../../utils/imaging/plot';
import type { Size } from '../../utils/thermal/Frame';
import { layout } from '../theme/layout';
import { colours, space, typography, type Colour } from '../theme/tokens';
import { Text } from '../ui/Text';

interface Line {
  readonly colour: Colour;
  readonly points: readonly PlotPoint[];
  /** The label at the end of the line. */
  readonly name?: string;
}

interface PlotProps {
  /** Ordered from the highest line to the lowest. */
  lines: readonly Line[];
  xRange: readonly [number, number];
  xTicks?: readonly number[];
  formatXTick?: (x: number) => string;
}

const { lineHeight } = typography.label;
/** Prevents clipping of strokes at the plot's edges, in dp. */
const CANVAS_MARGIN = 4;
const LABEL_WIDTH = 56;

const PlotArea = memo(function PlotArea({
  lines,
  xRange,
  xTicks,
  formatXTick = String,
  size,
}: PlotProps & { size: Size }) {
  const { unit, number } = useFormatter();
  const allPoints = lines.flatMap(({ points }) => points);
  const plot = createPlot(allPoints, xRange, unit, size);
  const xTickValues = xTicks ?? ticks(...xRange, 4).filter(Number.isInteger);
  const grid = [
    ...plot.yTicks.map(({ y }) => `M0 ${y}H${size.width}`),
    ...xTickValues.map((x) => `M${plot.scaleX(x)} 0V${size.height}`),
  ];
  const outOfRange = allPoints.flatMap(({ x, celsius }) =>
    celsius === null ? `M${plot.scaleX(x)} ${size.height}v-6` : [],
  );
  const strokes = [
    { colour: 'raised', width: 1, path: grid.join('') } as const,
    { colour: 'warn', width: 2, path: outOfRange.join('') } as const,
    ...lines.map(({ colour, points }) => ({ colour, width: 2, path: plot.buildPath(points) })),
  ];
  const endLabels = lines.flatMap(({ name, colour, points }) => {
    const celsius = points.findLast((point) => point.celsius !== null)?.celsius ?? null;
    return name && celsius !== null ? { name, colour, y: plot.scaleY(celsius) } : [];
  });
  const endLabelYs = separatePositions(
    endLabels.map(({ y }) => y),
    lineHeight,
    size.height,
  );
  const decimals = plot.yTicks.every(({ degrees }) => Number.isInteger(degrees)) ? 0 : 1;

  return (
    <>
      <View style={styles.canvas}>
        <Canvas style={{ width: size.width + 2 * CANVAS_MARGIN, height: size.height + 2 * CANVAS_MARGIN }}>
          <Group
            transform={[{ translate: [CANVAS_MARGIN, CANVAS_MARGIN] }]}
            style="stroke"
            strokeCap="round"
            strokeJoin="round"
          >
            {strokes.map(({ colour, width, path }, index) =>
              path ? <Path key={index} path={path} color={colours[colour]} strokeWidth={width} /> : null,
            )}
          </Group>
        </Canvas>
      </View>
      {plot.yTicks.map(({ degrees, y }) => (
        <Text key={degrees} variant="label" style={[styles.yTick, { top: y }]}>
          {number(degrees, decimals)}
        </Text>
      ))}
      {xTickValues.map((x) => (
        <Text
          key={x}
          variant="label"
          centred
          style={[styles.xTick, { left: plot.scaleX(x), top: size.height }]}
        >
          {formatXTick(x)}
        </Text>
      ))}
      {endLabels.map(({ name, colour }, index) => (
        <Text
          key={name}
          variant="label"
          colour={colour}
          style={[styles.endLabel, { left: size.width, top: endLabelYs[index] }]}
        >
          {name}
        </Text>
      ))}
    </>
  );
});

interface Props extends PlotProps {
  label: string;
  xTitle: string;
  /** Rendered on top of the plot area. */
  children?: ReactNode;
}

/** Plots temperature against time or distance. Fills its parent. */
export function LineChart({ label, xTitle, children, ...plotProps }: Props): ReactNode {
  const { t, unitSymbol } = useFormatter();
  const [size, onLayout] = useSize();
  const { lines } = plotProps;
  return (
    <View accessible role="img" aria-label={label} style={layout.fill}>
      <View style={layout.row}>
        <Text variant="label" style={layout.fill}>{`${label} (${unitSymbol})`}</Text>
        {lines.some(({ points }) => points.some(({ celsius }) => celsius === null)) && (
          <Text variant="label" colour="warn">{`| ${t('common.outOfRange')}`}</Text>
        )}
      </View>
      <View onLayout={onLayout} style={[styles.plot, lines.some(({ name }) => name) && styles.withEndLabels]}>
        {size && <PlotArea {...plotProps} size={size} />}
        {children}
      </View>
      <Text variant="label" centred>
        {xTitle}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { flex: 1, marginLeft: 40, marginRight: space.m, marginTop: space.l, marginBottom: space.xl },
  withEndLabels: { marginRight: 40 },
  canvas: { position: 'absolute', left: -CANVAS_MARGIN, top: -CANVAS_MARGIN },
  yTick: {
    position: 'absolute',
    left: -LABEL_WIDTH - space.s,
    width: LABEL_WIDTH,
    marginTop: -lineHeight / 2,
    textAlign: 'right',
  },
  xTick: { position: 'absolute', width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2, marginTop: 6 },
  endLabel: { position: 'absolute', width: LABEL_WIDTH, marginLeft: space.s, marginTop: -lineHeight / 2 },
});
