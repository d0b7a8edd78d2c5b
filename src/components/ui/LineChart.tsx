import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Line, Path, Text } from 'react-native-svg';
import {
  layOutChart,
  legendOf,
  nearestPoint,
  type ChartLayout,
  type Pen,
  type PlacedPoint,
} from '../../rules/charts/layout';
import { useFontScale } from '../../device/textSize';
import type { Chart } from '../../rules/charts/model';
import { describeChart, describePoint } from '../../rules/charts/wording';
import { theme } from '../../theme';
import Inline from './Inline';
import Typography from './Typography';

type Props = { chart: Chart; height?: number };

const LABEL_SIZE = 11;
/** Beyond this the labels would leave no room for the lines. */
const LARGEST_FONT_SCALE = 1.3;
const SWATCH = { width: 23, height: 8 };

function strokeOf({ color, width, dashes }: Pen) {
  return {
    fill: 'none',
    stroke: color,
    strokeWidth: width,
    strokeDasharray: dashes,
    strokeLinejoin: 'round',
  } as const;
}

function shapesOf(
  { strokes, dots, labels }: ChartLayout,
  fontSize: number,
): ReactElement {
  return (
    <>
      {strokes.map((stroke, index) => (
        <Path key={index} d={stroke.path} {...strokeOf(stroke)} />
      ))}
      {dots.map(({ x, y, radius, color }, index) => (
        <Circle key={index} cx={x} cy={y} r={radius} fill={color} />
      ))}
      {labels.map(({ text, x, y, anchor }, index) => (
        <Text
          key={index}
          x={x}
          y={y}
          textAnchor={anchor}
          fontFamily={theme.fonts.content}
          fontSize={fontSize}
          fill={theme.colors.label}
        >
          {text}
        </Text>
      ))}
    </>
  );
}

/** Fills its parent's width. Pass a memoised `chart`: a new one is laid out afresh. */
export default function LineChart({
  chart,
  height = 200,
}: Props): ReactElement {
  const fontSize = LABEL_SIZE * Math.min(useFontScale(), LARGEST_FONT_SCALE);
  const [width, setWidth] = useState(0);
  const [touched, setTouched] = useState<PlacedPoint>();
  const description = useMemo(() => describeChart(chart), [chart]);
  const drawing = useMemo(() => {
    const layout = width > 0 && layOutChart(chart, { width, height, fontSize });
    return layout && { layout, shapes: shapesOf(layout, fontSize) };
  }, [chart, width, height, fontSize]);
  const point =
    drawing && touched && drawing.layout.points.includes(touched) && touched;
  const legend = legendOf(chart);

  function follow({ nativeEvent }: GestureResponderEvent): void {
    if (drawing) {
      setTouched(
        nearestPoint(drawing.layout, {
          x: nativeEvent.locationX,
          y: nativeEvent.locationY,
        }),
      );
    }
  }

  return (
    <View style={styles.chart}>
      {/* Above the chart, where the hand does not hide it. */}
      <Typography
        variant="meta"
        aria-hidden={!point}
        style={point && styles.value}
      >
        {point
          ? `${point.series.name}: ${describePoint(chart, point)}`
          : 'Touch the chart to read a value.'}
      </Typography>
      <View
        accessible
        role="img"
        aria-label={description}
        style={{ height }}
        // A covered screen measures 0 in a browser.
        onLayout={({ nativeEvent }) =>
          setWidth(nativeEvent.layout.width || width)
        }
        onStartShouldSetResponder={() => true}
        onResponderGrant={follow}
        onResponderMove={follow}
      >
        {drawing && (
          <View aria-hidden style={styles.canvas}>
            <Svg width={width} height={height}>
              {drawing.shapes}
              {point && (
                <>
                  <Line
                    x1={point.x}
                    x2={point.x}
                    y1={drawing.layout.plot.top}
                    y2={drawing.layout.plot.bottom}
                    stroke={theme.colors.handle}
                  />
                  <Circle
                    cx={point.x}
                    cy={point.y}
                    r={5}
                    fill={theme.colors.surface}
                    stroke={theme.colors.accent}
                    strokeWidth={2}
                  />
                </>
              )}
            </Svg>
          </View>
        )}
      </View>
      {legend.length > 0 && (
        <Inline>
          {legend.map(({ name, ...pen }) => (
            <View key={name} aria-hidden style={styles.key}>
              <Svg {...SWATCH}>
                <Path
                  d={`M0 ${SWATCH.height / 2}h${SWATCH.width}`}
                  {...strokeOf(pen)}
                />
              </Svg>
              <Typography variant="meta">{name}</Typography>
            </View>
          ))}
        </Inline>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: theme.space.xs },
  // Untouchable, so that a touch is always measured from the chart's own corner.
  canvas: { position: 'absolute', pointerEvents: 'none' },
  key: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginRight: theme.space.sm,
  },
  value: { fontFamily: theme.fonts.contentStrong, color: theme.colors.heading },
});
