import { palettes, withAlpha, type ColorName, type Palette } from '@chapter/domain/common/colors';
import { markup } from './markup';

const USED: ColorName[] = [
  'accent',
  'onAccent',
  'page',
  'card',
  'border',
  'outline',
  'text',
  'muted',
  'ink',
  'danger',
];

const variablesOf = (palette: Palette) =>
  USED.map((name) => `--${name}: ${palette[name]}`).join('; ');

const tint = (opacity: number) => withAlpha(palettes.light.accent, opacity);

/** The app's palette and shapes, inline so that the page is one request on a weak signal. */
export const STYLES = markup`
:root { color-scheme: light dark; ${variablesOf(palettes.light)} }
@media (prefers-color-scheme: dark) { :root { ${variablesOf(palettes.dark)} } }
* { box-sizing: border-box; margin: 0; min-width: 0 }
body { background: var(--page); color: var(--text); font: 1rem/1.5 system-ui, sans-serif;
  overflow-wrap: anywhere }
main, .card { display: grid; gap: 16px }
main { max-width: 560px; margin: auto; padding: 24px 16px }
.chapter { margin-bottom: -8px; color: var(--muted); font-size: .75rem; font-weight: 800;
  letter-spacing: .6px; text-transform: uppercase }
h1 { display: flex; gap: 8px; font-size: 1.375rem; line-height: 1.75rem }
h1::before { content: ""; flex: none; width: 3px; height: 22px; margin-top: 3px; border-radius: 2px;
  background: var(--accent) }
.card { padding: 16px; border: 1px solid var(--border); border-radius: 12px; background: var(--card) }
.notice { padding: 12px 16px; border: 1px solid ${tint(0.35)}; border-radius: 12px;
  background: ${tint(0.12)} }
fieldset { padding: 0; border: 0 }
label, legend { display: block; padding: 0 0 4px; color: var(--muted); font-size: .875rem;
  font-weight: 600 }
input, textarea, button { display: block; width: 100%; min-height: 48px; padding: 11px 12px;
  border: 1px solid var(--outline); border-radius: 8px; background: none; color: inherit;
  font: inherit }
textarea { resize: vertical }
:focus-visible { outline: 2px solid var(--ink); outline-offset: 1px }
[aria-invalid] { border-color: var(--danger); scroll-margin: 64px }
.error { margin-top: 4px; color: var(--danger); font-size: .875rem }
.option { display: flex; gap: 12px; align-items: center; min-height: 44px; padding: 0;
  color: inherit; font: inherit }
.option input { flex: none; width: 22px; height: 22px; min-height: 0; accent-color: var(--ink) }
button { border: 0; background: var(--accent); color: var(--onAccent); font-weight: 700; cursor: pointer }
button:active { opacity: .75 }
li { white-space: pre-wrap }
`;

/** Sends a rate-limited form again. The jitter spreads out a line of phones that wait together. */
export const RESEND_SCRIPT = `
const note = document.getElementById('resend');
const seconds = Number(note.dataset.seconds);
note.textContent = 'Keep this page open: it sends them again in about ' + seconds + ' seconds.';
setTimeout(() => document.forms[0].submit(), (seconds + Math.random() * 3) * 1000);
`;
