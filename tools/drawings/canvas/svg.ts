import type { Gradient, Mark, Part } from './part';
import { pathData } from './path-data';

/** The side of the square frame. It is large so that whole numbers are exact enough. */
export const FRAME = 2000;
const PIXELS = 1000;

type Attributes = Record<string, string | number | undefined>;

function element(name: string, attributes: Attributes, children = ''): string {
  const written = Object.entries(attributes)
    .map(([key, value]) => (value === undefined ? '' : ` ${key}="${value}"`))
    .join('');
  return children ? `<${name}${written}>${children}</${name}>` : `<${name}${written}/>`;
}

function axisOf({ axis }: Gradient): Attributes {
  if (!axis) return { x1: 0.1, y1: 0.1, x2: 0.9, y2: 0.9 };
  const [x1, y1, x2, y2] = axis.flatMap(({ x, y }) => [Math.round(x), Math.round(y)]);
  return { gradientUnits: 'userSpaceOnUse', x1, y1, x2, y2 };
}

const twoPlaces = (value: number) => Number(value.toFixed(2));

function gradientElement(gradient: Gradient, id: string): string {
  const stops = gradient.colors.map((color, index, { length }) =>
    element('stop', { offset: twoPlaces(index / (length - 1)), 'stop-color': color }),
  );
  return element('linearGradient', { id, ...axisOf(gradient) }, stops.join(''));
}

/** Writes a part that is in frame units (y down), in SVG that both phones' decoders accept. */
export function writeSvg(part: Part): string {
  const gradientIds = new Map<string, string>();
  let definitions = '';

  function paintOf(fill: Mark['fill'] = 'none'): string {
    if (typeof fill === 'string') return fill;
    const key = JSON.stringify(fill);
    const id = gradientIds.get(key) ?? `g${gradientIds.size}`;
    if (!gradientIds.has(key)) definitions += gradientElement(fill, id);
    gradientIds.set(key, id);
    return `url(#${id})`;
  }

  const paths = part.map((mark) => {
    const data = pathData(mark);
    if (!data) return '';
    return element('path', {
      fill: paintOf(mark.fill),
      stroke: mark.stroke,
      'stroke-width': mark.stroke && mark.weight && twoPlaces(mark.weight),
      opacity: mark.opacity && twoPlaces(mark.opacity),
      d: data,
    });
  });

  return element(
    'svg',
    {
      xmlns: 'http://www.w3.org/2000/svg',
      width: PIXELS,
      height: PIXELS,
      viewBox: `0 0 ${FRAME} ${FRAME}`,
    },
    (definitions && element('defs', {}, definitions)) +
      element('g', { 'stroke-linecap': 'round', 'stroke-linejoin': 'round' }, paths.join('')),
  );
}
