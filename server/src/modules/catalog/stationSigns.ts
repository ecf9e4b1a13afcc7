import escapeHtml from 'escape-html';
import QRCode from 'qrcode';
import type { LocalizedText } from '../../common/localization.js';
import type { Database } from '../../db/database.js';
import { listActivities } from './readCatalog.js';
import { getVenueMap } from './venueSettings.js';

/** Printed signs outlive app releases. The app's scanner reads this prefix, whose 1 is the format version. */
const SIGN_PAYLOAD_PREFIX = 'minikent:sign:1:';

const STYLE_SHEET = `
  @page { size: A4; margin: 15mm }
  body { margin: 0; background: #fff; color: #12343b; font-family: Nunito, system-ui, sans-serif; text-align: center }
  section { max-width: 160mm; margin: 0 auto 10mm; padding: 10mm; border: 3mm solid #2c7e88; border-radius: 12mm }
  section + section { break-before: page }
  h1 { margin: 0; font-size: 40pt; font-weight: 900 }
  h2 { margin: 2mm 0 0; color: #1d626b; font-size: 26pt }
  p { margin: 2mm 0; font-size: 16pt; font-weight: 600 }
  small { color: #4c6870 }`;

async function renderSign({ name, nodeId }: { name: LocalizedText; nodeId: string }): Promise<string> {
  const payload = SIGN_PAYLOAD_PREFIX + nodeId;
  const qrCode = await QRCode.toString(payload, { type: 'svg', errorCorrectionLevel: 'Q', margin: 4 });
  return `<section>
  <h1>${escapeHtml(name.tr)}</h1>
  <h2 lang="en">${escapeHtml(name.en)}</h2>
  ${qrCode}
  <p>Yol tarifi için Minikent uygulamasında Harita'yı açıp bu kodu okutun.</p>
  <p lang="en">For directions, open Map in the Minikent app and scan this code.</p>
  <small>${escapeHtml(payload)}</small>
</section>`;
}

/** Renders an HTML document with one A4 page for each station and amenity. */
export async function renderStationSigns(database: Database): Promise<string> {
  const { amenities } = await getVenueMap(database);
  const signs = await Promise.all([...(await listActivities(database)), ...amenities].map(renderSign));
  return `<!doctype html>
<html lang="tr">
<head><meta charset="utf-8"><title>Minikent</title><style>${STYLE_SHEET}</style></head>
<body>${signs.join('\n')}</body>
</html>
`;
}
