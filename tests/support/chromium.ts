import which from 'which';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const PHONE_EMULATION = { viewport: PHONE_VIEWPORT, isMobile: true, hasTouch: true };

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// Chromium otherwise renders its address bar popups in every context, at about 1 s of CPU each.
const DISABLE_BROWSER_UI =
  '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,PreloadTopChromeWebUI,MediaRouter,OptimizationHints,PaintHolding,Translate';

export function getChromiumOptions(extraArgs: string[] = []) {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return {
    executablePath,
    args: [
      '--disable-gpu',
      '--disable-quic',
      DISABLE_BROWSER_UI,
      '--use-fake-device-for-media-stream',
      ...extraArgs,
    ],
  };
}
