const ELEMENTS = 'svg g path circle ellipse rect defs linearGradient stop'.split(' ');
const LARGEST_BYTES = 40_000;

const captures = (svg: string, pattern: RegExp) =>
  [...svg.matchAll(pattern)].map((match) => match[1]);

/** Asserts that an SVG is small, square, and keeps to what both phones' decoders accept. */
export function expectPhoneSafe(svg: string) {
  expect(svg).toMatch(/^<svg [^>]*width="(\d+)" height="\1" viewBox="0 0 (\d+) \2">.*<\/svg>$/);
  expect(svg.length).toBeLessThanOrEqual(LARGEST_BYTES);
  expect(svg).not.toMatch(/NaN|Infinity|undefined|style=|>[^<]/);
  expect(captures(svg, /<(\w+)/g).filter((name) => !ELEMENTS.includes(name))).toEqual([]);

  const paths = captures(svg, / d="([^"]*)"/g);
  const arcOrMinified = /[^MLCQZmlcqz\d .-]|\d-|\.\d*\./;
  expect(paths.length).toBeGreaterThan(0);
  expect(paths.filter((data) => arcOrMinified.test(data))).toEqual([]);

  const gradients = captures(svg, / id="([^"]*)"/g);
  expect(captures(svg, /url\(#([^)]*)\)/g).filter((id) => !gradients.includes(id))).toEqual([]);
}
