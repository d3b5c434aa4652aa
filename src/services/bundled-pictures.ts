const bundled = require.context(
  '../../assets',
  true,
  /^\.\/(drawings|key|photos)\/.+\.(svg|avif)$/,
);

export const bundledPicture = (file: string): number => bundled(`./${file}`);
