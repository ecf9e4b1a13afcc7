import { actions } from './actions.mjs';
import { readQrCodeFromCamera, readQrCodeFromFile } from './qrReader.mjs';

const MAILBOX_REFRESH_INTERVAL_MS = 2000;

function showResult(output, text, isSuccess) {
  output.textContent = text;
  output.classList.toggle('refused', !isSuccess);
}

async function submitForm(form) {
  const fields = Object.fromEntries([...new FormData(form)].filter(([, value]) => value !== ''));
  const [method, path, body] = actions[form.dataset.action](fields);
  const response = await fetch(path, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  showResult(form.querySelector('output'), `${response.status} ${await response.text()}`, response.ok);
}

function showQrPayload(payload) {
  showResult(document.getElementById('qr-result'), payload ?? 'The image has no QR code.', Boolean(payload));
  for (const input of document.getElementsByName('qrPayload')) input.value = payload ?? '';
}

function createTextElement(tagName, textContent) {
  return Object.assign(document.createElement(tagName), { textContent });
}

let renderedMailboxJson = '';

async function refreshMailbox() {
  const mailboxJson = await (await fetch('/mail')).text();
  // Rendering unchanged messages again would clear the selection of someone who is copying a code.
  if (mailboxJson === renderedMailboxJson) return;
  renderedMailboxJson = mailboxJson;

  const articles = JSON.parse(mailboxJson).items.map(({ to, subject, text }) => {
    const article = document.createElement('article');
    article.append(createTextElement('h3', `${subject} (${to})`), createTextElement('p', text));
    return article;
  });
  document.getElementById('mailbox').replaceChildren(...articles);
}

document.addEventListener('submit', (event) => {
  event.preventDefault();
  submitForm(event.target);
});
document.addEventListener('paste', ({ clipboardData }) => {
  if (clipboardData.files[0]) readQrCodeFromFile(clipboardData.files[0]).then(showQrPayload);
});
document.getElementById('qr-image').addEventListener('change', ({ target }) => {
  if (target.files[0]) readQrCodeFromFile(target.files[0]).then(showQrPayload);
});
document.getElementById('qr-camera').addEventListener('click', () => {
  readQrCodeFromCamera(document.getElementById('qr-video')).then(showQrPayload, (error) =>
    showResult(document.getElementById('qr-result'), error.message, false),
  );
});

refreshMailbox();
setInterval(refreshMailbox, MAILBOX_REFRESH_INTERVAL_MS);
