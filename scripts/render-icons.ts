// Renders the app's mark, a till receipt with a tick, to the PNG files that the app config names.
import { chromium } from '@playwright/test';

import { themeColors } from '@/theme/tokens';
import { findChromium } from './find-chromium';

const ICON_SIZE = 1024;
const { primary, onPrimary } = themeColors.light;

function createIconSvg(background: string, scale: number): string {
  return `<svg width="${ICON_SIZE}" height="${ICON_SIZE}" viewBox="-512 -512 1024 1024" style="display:block;background:${background}">
    <mask id="cutouts" maskUnits="userSpaceOnUse" x="-512" y="-512" width="1024" height="1024">
      <rect x="-512" y="-512" width="1024" height="1024" fill="white"/>
      <g fill="none" stroke="black" stroke-linecap="round" stroke-linejoin="round">
        <path d="M-130 -170H130" stroke-width="44"/>
        <path d="M-112 40L-34 118L118 -44" stroke-width="64"/>
      </g>
    </mask>
    <g transform="scale(${scale})"><path mask="url(#cutouts)" fill="${onPrimary}"
      d="M-240 -240Q-240 -310 -170 -310H170Q240 -310 240 -240V310L160 250L80 310L0 250L-80 310L-160 250L-240 310Z"/></g>
  </svg>`;
}

const ICONS = {
  'assets/icon.png': createIconSvg(primary, 1),
  // Android masks an adaptive icon to its central circle.
  'assets/adaptive-icon.png': createIconSvg('transparent', 0.72),
};

async function renderIcons() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
  for (const [path, svg] of Object.entries(ICONS)) {
    await page.setContent(`<body style="margin:0">${svg}</body>`);
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
