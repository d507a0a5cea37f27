import { launchChromium } from './chromium';

const GREEN = '#1F5F5B';
const PAPER = '#F6F4EF';
const AMBER = '#F0BC5E';
const MINT = '#7CCBC2';

// A refrigerator with the two bars on its door.
const MARK = `
  <g fill="none" stroke="${PAPER}" stroke-linecap="round">
    <rect x="292" y="182" width="440" height="660" rx="72" stroke-width="44"/>
    <path d="M292 424H732M388 282V334" stroke-width="44"/>
    <path d="M396 570H628M396 696H628" stroke-width="64" opacity="0.25"/>
    <path d="M396 570H572" stroke="${AMBER}" stroke-width="64"/>
    <path d="M396 696H484" stroke="${MINT}" stroke-width="64"/>
  </g>`;

const PICTURES = {
  icon: `<rect width="1024" height="1024" fill="${GREEN}"/>${MARK}`,
  // Android's masks keep only the middle of an adaptive icon.
  'adaptive-icon': `<g transform="translate(184 184) scale(0.64)">${MARK}</g>`,
  // Android draws only this one's outline, in a colour of its own.
  'notification-icon': `<g transform="translate(-179 -179) scale(1.35)">${MARK}</g>`,
  splash: `<rect width="1024" height="1024" rx="230" fill="${GREEN}"/>${MARK}`,
};

async function drawIcons() {
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  for (const [name, shapes] of Object.entries(PICTURES)) {
    await page.setContent(
      `<body style="margin:0"><svg display="block" viewBox="0 0 1024 1024">${shapes}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
