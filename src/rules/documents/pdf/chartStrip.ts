import { layOutChart, legendOf } from '../../charts/layout';
import type { Chart } from '../../charts/model';
import { textMark, type Galley, type Mark, type Strip } from './strips';
import { STYLES } from './styles';

const HEIGHT = 170;
const LEGEND_HEIGHT = 16;
const SWATCH_WIDTH = 23;

function legendMarks(chart: Chart, left: number, galley: Galley): Mark[] {
  let x = left;
  const y = HEIGHT + LEGEND_HEIGHT / 2;
  return legendOf(chart).flatMap(({ name, ...pen }): Mark[] => {
    const line = galley.line(name, STYLES.secondary);
    const swatch = { x, y };
    const label = { x: x + SWATCH_WIDTH + 6, y: y + line.size / 3 };
    x = label.x + line.width + 18;
    return [
      { kind: 'stroke', path: `M0 0L${SWATCH_WIDTH} 0`, ...swatch, ...pen },
      textMark(line, label),
    ];
  });
}

export function chartStrip(chart: Chart, galley: Galley): Strip {
  const { plot, strokes, dots, labels } = layOutChart(chart, {
    width: galley.width,
    height: HEIGHT,
    fontSize: STYLES.secondary.size,
  });
  const legend = legendMarks(chart, plot.left, galley);
  return {
    height: HEIGHT + (legend.length > 0 ? LEGEND_HEIGHT : 0),
    marks: [
      ...strokes.map((stroke): Mark => ({
        kind: 'stroke',
        x: 0,
        y: 0,
        ...stroke,
      })),
      ...dots.map((dot): Mark => ({ kind: 'dot', ...dot })),
      ...labels.map(label =>
        textMark(
          galley.line(label.text, STYLES.secondary),
          label,
          label.anchor,
        ),
      ),
      ...legend,
    ],
  };
}
