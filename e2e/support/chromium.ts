import which from 'which';

/** The browser named by CHROMIUM_PATH, or else `chromium` on the PATH. */
export function chromiumPath() {
  const found = which.sync(process.env.CHROMIUM_PATH ?? 'chromium', { nothrow: true });
  if (!found)
    throw new Error('Chromium was not found. Put `chromium` on the PATH, or set CHROMIUM_PATH.');
  return found;
}
