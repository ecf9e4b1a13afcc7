import { TEST_CARDS } from './testCards';
import type { HostedForm } from './types';

const TEXT = {
  en: {
    locale: 'en-GB',
    title: 'Secure payment',
    testMode: 'Test mode · no money moves',
    chooseCard: 'Choose a test card',
    approves: 'Approves the payment',
    declines: 'Declines: insufficient funds',
    saveCard: 'Save this card for next time',
    verification: 'Your card will be saved. This charge is cancelled at once.',
    formatButtonLabel: (amount: string) => `Pay ${amount}`,
  },
  tr: {
    locale: 'tr-TR',
    title: 'Güvenli ödeme',
    testMode: 'Test modu · para çekilmez',
    chooseCard: 'Bir test kartı seçin',
    approves: 'Ödemeyi onaylar',
    declines: 'Reddeder: yetersiz bakiye',
    saveCard: 'Bu kartı sonraki ödemeler için kaydet',
    verification: 'Kartınız kaydedilecek. Bu tutar hemen iptal edilir.',
    formatButtonLabel: (amount: string) => `${amount} öde`,
  },
};

const STYLE = `
  :root { color-scheme: light dark; --page: #f3f5fa; --card: #fff; --text: #171c33; --muted: #565d7a; --line: #d9ddea;
    --accent: #3b45c4; --on-accent: #fff; }
  @media (prefers-color-scheme: dark) { :root { --page: #10132a; --card: #1c2140; --text: #f1f2fb; --muted: #b1b6d4;
    --line: #363c66; --accent: #aab1ff; --on-accent: #10132a; } }
  * { box-sizing: border-box; }
  body { margin: 0; background: var(--page); color: var(--text); font: 16px/1.4 system-ui, sans-serif; }
  main { max-width: 420px; margin: auto; padding: 20px; }
  header { padding: 24px; border-radius: 18px; color: #fff; background: linear-gradient(135deg, #3b45c4, #1d2270); }
  h1 { margin: 0; font-size: 16px; font-weight: 600; }
  header strong { display: block; margin: 20px 0 12px; font-size: 36px; }
  header span { padding: 4px 10px; border-radius: 99px; background: #ffffff29; font-size: 13px; }
  fieldset { margin: 24px 0 8px; padding: 0; border: 0; }
  legend { margin-bottom: 8px; padding: 0; font-weight: 600; }
  label { display: flex; gap: 14px; align-items: center; min-height: 48px; padding: 0 16px; cursor: pointer; }
  fieldset label { margin-bottom: 10px; padding: 12px 14px; border: 2px solid var(--line); border-radius: 14px;
    background: var(--card); font-weight: 600; }
  fieldset label:has(:checked) { border-color: var(--accent); }
  input { flex: none; width: 20px; height: 20px; margin: 0; accent-color: var(--accent); }
  small, p { display: block; color: var(--muted); font-size: 14px; font-weight: 400; }
  button { width: 100%; min-height: 54px; margin-top: 16px; border: 0; border-radius: 14px; background: var(--accent);
    color: var(--on-accent); font: inherit; font-weight: 700; cursor: pointer; }
  button:disabled { opacity: 0.6; }`;

/** A browser cannot follow the final redirect to the app's scheme, so the preview's popup closes itself instead. */
const SCRIPT = `
  document.forms[0].addEventListener('submit', async (event) => {
    document.querySelector('button').disabled = true;
    if (!window.opener) return;
    event.preventDefault();
    const body = new URLSearchParams(new FormData(event.target));
    await fetch(location.href, { method: 'POST', body, mode: 'no-cors' }).catch(() => {});
    window.close();
  });`;

export function renderFormPage({ language, amountKurus, currency, cardSaving }: HostedForm): string {
  const text = TEXT[language];
  const amount = (amountKurus / 100).toLocaleString(text.locale, {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
  });
  const cardOptions = TEST_CARDS.map(
    ({ brand, last4, declineReason }, index) =>
      `<label><input type="radio" name="last4" value="${last4}" ${index === 0 ? 'checked' : ''}>
      <span>${brand} •••• ${last4}<small>${declineReason ? text.declines : text.approves}</small></span></label>`,
  );
  const savingControls = {
    optional: `<label><input type="checkbox" name="saveCard">${text.saveCard}</label>`,
    required: `<p>${text.verification}</p>`,
    disabled: '',
  };

  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${text.title}</title>
<style>${STYLE}</style>
<main>
  <header><h1>Minikent · ${text.title}</h1><strong>${amount}</strong><span>${text.testMode}</span></header>
  <form method="post">
    <fieldset><legend>${text.chooseCard}</legend>${cardOptions.join('')}</fieldset>
    ${savingControls[cardSaving]}
    <button>${text.formatButtonLabel(amount)}</button>
  </form>
</main>
<script>${SCRIPT}</script>
</html>`;
}
