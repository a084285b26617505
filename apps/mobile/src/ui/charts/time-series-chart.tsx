import { findNearestPointIndex, getValuePosition, type Chart } from '@care/domain/insights/chart';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Line, Svg } from 'react-native-svg';

import { DateAxis, PLOT_HEIGHT, PLOT_INSET, ValueAxis } from './chart-axes.tsx';
import { LineLayer } from './line-layer.tsx';
import { Column } from '../layout.tsx';
import { Text } from '../text.tsx';
import { useAppTheme } from '../theme.ts';

const POINT_RADIUS = 3;
const SELECTED_POINT_RADIUS = 6;

interface PlotProps {
  chart: Chart;
  color: string;
  /** The distance between the positions 0 and 1. */
  plotWidth: number;
  selectedIndex: number;
  onSelectPoint: (pointIndex: number) => void;
}

function Plot({ chart, color, plotWidth, selectedIndex, onSelectPoint }: PlotProps): ReactElement {
  const { colors } = useAppTheme();
  const size = { width: plotWidth + 2 * PLOT_INSET, height: PLOT_HEIGHT };
  const getX = (position: number): number => PLOT_INSET + position * plotWidth;
  const getY = (value: number): number =>
    PLOT_INSET + getValuePosition(chart, value) * (PLOT_HEIGHT - 2 * PLOT_INSET);
  const selectedPoint = chart.points[selectedIndex];
  const lineCount = Math.max(...chart.points.map((point) => point.values.length));

  return (
    <>
      <Svg {...size} pointerEvents="none">
        {chart.valueTicks.map(getY).map((y) => (
          <Line key={y} x1={getX(0)} x2={getX(1)} y1={y} y2={y} stroke={colors.outlineVariant} />
        ))}
        {selectedPoint && (
          <Line
            x1={getX(selectedPoint.position)}
            x2={getX(selectedPoint.position)}
            y1={0}
            y2={PLOT_HEIGHT}
            stroke={colors.outline}
          />
        )}
        {chart.points.flatMap(({ position, values }, pointIndex) =>
          values.map((value, lineIndex) => (
            <Circle
              key={`${pointIndex}-${lineIndex}`}
              cx={getX(position)}
              cy={getY(value)}
              r={pointIndex === selectedIndex ? SELECTED_POINT_RADIUS : POINT_RADIUS}
              fill={color}
            />
          )),
        )}
      </Svg>
      {Array.from({ length: lineCount }, (_, lineIndex) => (
        <LineLayer
          key={lineIndex}
          {...size}
          chart={chart}
          lineIndex={lineIndex}
          color={color}
          inset={PLOT_INSET}
          onSelectPoint={onSelectPoint}
        />
      ))}
      <DateAxis chart={chart} width={plotWidth} />
    </>
  );
}

interface Props {
  /** Names the chart for a screen reader. */
  label: string;
  chart: Chart;
  color: string;
}

/** A tap, a held drag or a screen reader's swipe selects a point, whose text appears below. */
export function TimeSeriesChart({ label, chart, color }: Props): ReactElement {
  const { colors } = useAppTheme();
  const [plotWidth, setPlotWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState(-1);
  const description = chart.points[selectedIndex]?.description;

  function moveSelection(offset: number): void {
    setSelectedIndex(Math.max(0, Math.min(chart.points.length - 1, selectedIndex + offset)));
  }

  return (
    <Column gap="tiny">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={description ?? `${chart.points.length} points`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          moveSelection(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        style={styles.chart}
      >
        <ValueAxis chart={chart} />
        <View
          style={styles.plot}
          onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width - 2 * PLOT_INSET)}
          onStartShouldSetResponder={() => true}
          onResponderRelease={({ nativeEvent }) =>
            setSelectedIndex(
              findNearestPointIndex(chart, (nativeEvent.locationX - PLOT_INSET) / plotWidth),
            )
          }
        >
          {plotWidth > 0 && (
            <Plot
              chart={chart}
              color={color}
              plotWidth={plotWidth}
              selectedIndex={selectedIndex}
              onSelectPoint={setSelectedIndex}
            />
          )}
        </View>
      </View>
      <Text variant="secondary" color={description ? colors.onSurface : undefined}>
        {description ?? 'Touch the chart to see a value'}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  plot: { flex: 1, overflow: 'hidden' },
});
