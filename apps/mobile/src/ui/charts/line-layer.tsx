import type { Chart } from '@care/domain/insights/chart';
import { useMemo, type ReactElement } from 'react';
import { LineChart } from 'react-native-wagmi-charts';

/** wagmi draws in its `height` less this space, which it reserves for its own labels. */
const WAGMI_LABEL_HEIGHT = 40;
/** A shorter press is left to the screen, so that a drag across a chart still scrolls. */
const CURSOR_DELAY_MS = 200;

interface Props {
  chart: Chart;
  /** Selects one of each point's `values`. */
  lineIndex: number;
  color: string;
  width: number;
  height: number;
  /** The margin around the plotted area. */
  inset: number;
  onSelectPoint: (pointIndex: number) => void;
}

type PointCallback = (x: number, y: number) => void;

/** d3-shape's custom curve interface, which wagmi takes as `shape`. */
type CurveFactory = (path: Record<'moveTo' | 'lineTo', PointCallback>) => Record<
  'areaStart' | 'areaEnd' | 'lineStart' | 'lineEnd',
  () => void
> & {
  point: PointCallback;
};

/** Returns a d3 curve of straight lines that starts a new subpath wherever `isConnected` is false. */
function createGappedCurve(points: { isConnected: boolean }[]): CurveFactory {
  return (path) => {
    let index = 0;
    return {
      areaStart: () => undefined,
      areaEnd: () => undefined,
      lineStart: () => undefined,
      lineEnd: () => undefined,
      point(x, y) {
        if (points[index]?.isConnected) path.lineTo(x, y);
        else path.moveTo(x, y);
        index += 1;
      },
    };
  };
}

/** One line of a chart, with the cursor that follows a held finger. */
export function LineLayer(props: Props): ReactElement {
  const { chart, lineIndex, color, width, height, inset, onSelectPoint } = props;
  const points = useMemo(
    () =>
      chart.points.flatMap(({ position, values }, pointIndex) => {
        const value = values[lineIndex];
        const isConnected = chart.points[pointIndex - 1]?.values[lineIndex] !== undefined;
        return value === undefined ? [] : { timestamp: position, value, pointIndex, isConnected };
      }),
    [chart, lineIndex],
  );
  const shape = useMemo(() => createGappedCurve(points), [points]);
  const xDomain = useMemo((): [number, number] => {
    const margin = inset / (width - 2 * inset);
    return [-margin, 1 + margin];
  }, [inset, width]);

  return (
    <LineChart.Provider
      data={points}
      xDomain={xDomain}
      yRange={{ min: chart.valueTicks[0], max: chart.valueTicks.at(-1) }}
      onCurrentIndexChange={(index) => {
        const point = points[index];
        if (point) onSelectPoint(point.pointIndex);
      }}
    >
      <LineChart
        absolute
        width={width}
        height={height + WAGMI_LABEL_HEIGHT}
        yGutter={inset}
        shape={shape}
      >
        <LineChart.Path
          color={color}
          inactiveColor={color}
          width={2}
          pathProps={{ isTransitionEnabled: false, strokeLinejoin: 'round' }}
        />
        <LineChart.Cursor type="line" snapToPoint minDurationMs={CURSOR_DELAY_MS}>
          {null}
        </LineChart.Cursor>
      </LineChart>
    </LineChart.Provider>
  );
}
