import { ensureBrowser } from '../../../scripts/browser';

const FEATURES_OFF = [
  // The address bar's pop-ups are web pages, which each new window would load.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  // This list takes the place of Playwright's own, so it repeats those that matter here.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'Translate',
];

export const LAUNCH = {
  executablePath: ensureBrowser(),
  // With no graphics card, Chromium would emulate one, at a high cost.
  args: ['--disable-gpu', `--disable-features=${FEATURES_OFF}`],
};

/** How long any one step may take. It is generous, because the machine may be busy. */
export const PATIENCE_MS = 60_000;
