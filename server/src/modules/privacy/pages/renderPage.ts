import escapeHtml from 'escape-html';
import type { Language } from '../../../common/localization.js';
import { pageText } from './pageText.js';

const LOGO = `<svg viewBox="0 0 120 120" width="40" height="40" aria-hidden="true">
<circle cx="60" cy="24" r="17" fill="#FFC83D"/>
<path d="M54 29V19l6 7 6-7v10" fill="none" stroke="#B9760A" stroke-width="3.5" stroke-linecap="round" stroke-linejoin="round"/>
<path d="M11 102V62l22-23 27 30 27-30 22 23v40Z" fill="#2C7E88" stroke="#2C7E88" stroke-width="10" stroke-linejoin="round"/>
<path d="M49 107V94a11 11 0 0 1 22 0v13Z" fill="#FFC83D"/>
<path d="M24 66h18v18H24zM78 66h18v18H78z" fill="#FFF3C4"/>
</svg>`;

/** The app's colour tokens. The pages load no script, font or image. */
const STYLES = `
:root { color-scheme: light dark; --top: #E0F7FA; --bottom: #FFF; --surface: #FFF; --text: #12343B; --muted: #4C6870;
  --primary: #2C7E88; --on-primary: #FFF; --link: #1D626B; --tint: #EFF6F7; --outline: #75929A; --error: #B92D28; --error-tint: #FDE9E7; }
@media (prefers-color-scheme: dark) {
  :root { --top: #0C272E; --bottom: #08171B; --surface: #193A43; --text: #EAF6F7; --muted: #ABC6CB; --primary: #7AD3DC;
    --on-primary: #06282D; --link: #A5E6ED; --tint: #234852; --outline: #7799A1; --error: #FFAAA2; --error-tint: #4F2829; }
}
* { box-sizing: border-box; }
html { min-height: 100%; background: linear-gradient(var(--top), var(--bottom) 700px) var(--bottom); }
body { max-width: 620px; margin: auto; padding: 16px; color: var(--text); overflow-wrap: anywhere;
  font: 500 16px/1.5 Nunito, ui-rounded, system-ui, sans-serif; }
header { display: flex; align-items: center; gap: 8px; margin-bottom: 16px; }
header strong { flex: 1; font-size: 24px; font-weight: 900; }
main { padding: 24px 20px; border-radius: 24px; background: var(--surface); box-shadow: 0 4px 16px #12343B17; }
h1 { margin: 0; font-size: 28px; font-weight: 900; line-height: 1.2; }
h2 { margin: 24px 0 0; font-size: 18px; font-weight: 800; }
p { margin: 8px 0 0; color: var(--muted); }
ul { margin: 16px 0; padding: 8px 16px 8px 36px; border-radius: 16px; background: var(--tint); font-weight: 700; }
li { margin: 8px 0; }
a { display: inline-block; padding: 10px 8px; color: var(--link); font-weight: 800; }
label { display: block; margin: 20px 0 6px; font-size: 14px; font-weight: 800; }
input, button { width: 100%; min-height: 52px; padding: 0 16px; font: inherit; }
input { border: 1px solid var(--outline); border-radius: 12px; background: none; color: inherit; }
button { margin-top: 16px; border: 0; border-radius: 14px; background: var(--primary); color: var(--on-primary); font-weight: 800; cursor: pointer; }
button.danger { background: var(--error); }
[role=alert] { margin-top: 16px; padding: 12px 16px; border-radius: 16px; background: var(--error-tint); color: var(--error); font-weight: 700; }
form + a { display: block; margin-top: 8px; text-align: center; }
footer { margin-top: 16px; font-size: 14px; text-align: center; }`;

export function renderParagraphs(paragraphs: string[]): string {
  return paragraphs.map((paragraph) => `<p>${escapeHtml(paragraph)}</p>`).join('\n');
}

/** `contentHtml` is inserted as it is: escape every value in it. */
export function renderPage(language: Language, title: string, contentHtml: string): string {
  const text = pageText[language];
  const otherLanguage = language === 'tr' ? 'en' : 'tr';
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)} · Minikent</title>
<style>${STYLES}</style>
</head>
<body>
<header>${LOGO}<strong>Minikent</strong>
<a href="?language=${otherLanguage}" lang="${otherLanguage}">${pageText[otherLanguage].languageName}</a></header>
<main><h1>${escapeHtml(title)}</h1>
${contentHtml}</main>
<footer>
<a href="terms?language=${language}">${text.termsLink}</a>
<a href="privacy?language=${language}">${text.privacyLink}</a>
<a href="delete-account?language=${language}">${text.deletionTitle}</a>
</footer>
</body>
</html>`;
}
