import { html, type Html } from './html.ts';
import { getValuePosition, listLabelledPoints, type Chart } from '../insights/chart.ts';
import { roundToTenth } from '../insights/statistics.ts';

const WIDTH = 260;
const HEIGHT = 76;
const PLOT = { left: 20, top: 5, width: 222, height: 56 };

/** Draws a chart of one line as inline SVG, in the current text colour. */
export function renderChartSvg(chart: Chart, label: string): Html {
  const getX = (position: number): number => roundToTenth(PLOT.left + position * PLOT.width);
  const getY = (value: number): number =>
    roundToTenth(PLOT.top + getValuePosition(chart, value) * PLOT.height);

  const coordinates = chart.points.map(({ position, values: [value] }) =>
    value === undefined ? null : { x: getX(position), y: getY(value) },
  );
  // A point after a gap starts a new subpath.
  const pathCommands = coordinates.map(
    (point, index) => point && `${coordinates[index - 1] ? 'L' : 'M'}${point.x},${point.y}`,
  );

  return html`<svg viewBox="0 0 ${WIDTH} ${HEIGHT}" role="img" aria-label="${label}">
    ${chart.valueTicks.map(
      (tick) =>
        html`<path class="grid" d="M${PLOT.left},${getY(tick)}h${PLOT.width}" />
          <text x="${PLOT.left - 6}" y="${getY(tick) + 2.5}" text-anchor="end">${tick}</text>`,
    )}
    ${listLabelledPoints(chart).map(
      ({ position, axisLabel }) =>
        html`<text x="${getX(position)}" y="${HEIGHT - 3}" text-anchor="middle"
          >${axisLabel}</text
        >`,
    )}
    <path class="line" d="${pathCommands}" />
    ${coordinates.map((point) => point && html`<circle cx="${point.x}" cy="${point.y}" r="1.5" />`)}
  </svg>`;
}
