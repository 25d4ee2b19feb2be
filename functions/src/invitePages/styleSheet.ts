import { darkColors, lightColors, type Palette } from '../../../src/theme/colors';

function declareColors(palette: Palette): string {
  return Object.entries(palette)
    .map(([name, value]) => `--${name}: ${value};`)
    .join('');
}

export const STYLE_SHEET = `
:root { color-scheme: light dark; ${declareColors(lightColors)} }
@media (prefers-color-scheme: dark) { :root { ${declareColors(darkColors)} } }
* { box-sizing: border-box; margin: 0; }
body, main, section, form { display: flex; flex-direction: column; gap: 16px; }
body {
  max-width: 600px; margin: auto; padding: 20px; overflow-wrap: break-word;
  background: var(--background); color: var(--text); font: 1.0625rem/1.6 system-ui, sans-serif;
}
h1 { font-size: min(1.875rem, 11vw); line-height: 1.3; font-weight: 800; text-wrap: balance; }
h2 { font-size: 1.1875rem; line-height: 1.35; color: var(--brand); }
a { color: var(--brand); }
:focus-visible { outline: 3px solid var(--accent); outline-offset: 2px; }
header, section, form { padding: 20px; border-radius: 24px; }
section, form { gap: 8px; background: var(--section); }
form { gap: 12px; background: var(--card); box-shadow: 0 6px 20px var(--shadow); }
section p, form p, footer { color: var(--textMuted); }
section p + h2 { margin-top: 16px; }
header {
  display: grid; justify-items: center; gap: 12px; padding: 28px 20px; border-radius: 32px;
  background: linear-gradient(135deg, var(--heroStart), var(--heroEnd));
  color: var(--onHero); text-align: center;
}
header > * { max-width: 100%; overflow-wrap: anywhere; }
header p { color: var(--onHeroMuted); }
header :focus-visible { outline-color: var(--onHero); }
svg { width: 96px; fill: none; stroke: var(--heroAccent); }
.label { color: var(--heroAccent); font-size: 0.9375rem; font-weight: 600; }
.inviteCode { width: 100%; padding: 12px; border-radius: 20px; background: var(--heroOverlay); }
.inviteCode p { font-size: min(1em, 7vw); }
.inviteCode strong { font-size: min(1.875rem, 10vw); letter-spacing: 0.08em; -webkit-user-select: all; user-select: all; }
.buttons { display: flex; flex-wrap: wrap; gap: 8px; margin-top: 8px; }
.buttons > * { flex: 1 1 130px; }
.button {
  display: grid; place-items: center; width: 100%; min-height: 56px; padding: 8px 16px; border: 0;
  border-radius: 32px; background: var(--brandFill); color: var(--onBrandFill);
  font: inherit; font-weight: 700; text-decoration: none; cursor: pointer;
}
.button:active { opacity: 0.72; }
.plain { background: none; color: var(--brand); }
.accent { background: var(--accentFill); color: var(--onAccentFill); }
.danger, form [role='alert'] { background: var(--dangerSoft); color: var(--danger); }
[role='alert'] { padding: 12px 16px; border-radius: 16px; }
label { font-weight: 600; }
input {
  width: 100%; min-height: 56px; margin-top: 4px; padding: 0 16px; border: 2px solid var(--outline);
  border-radius: 16px; background: none; color: inherit; font: inherit; font-weight: 400;
}
footer { font-size: 0.9375rem; text-align: center; }
nav { display: flex; flex-wrap: wrap; justify-content: center; margin-bottom: 8px; }
footer a { display: inline-block; max-width: 100%; padding: 10px; border-radius: 22px; }
.languages { display: grid; grid-template-columns: repeat(auto-fit, minmax(max(5.5rem, 30%), 1fr)); }
.languages a { text-decoration: none; }
.languages [aria-current='true'] { background: var(--section); font-weight: 700; }
`;
