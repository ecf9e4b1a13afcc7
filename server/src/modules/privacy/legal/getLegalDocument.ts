import type { Language, LocalizedText } from '../../../common/localization.js';
import type { Database } from '../../../db/database.js';
import { getVenueSettings } from '../../catalog/venueSettings.js';
import type { LegalDocument, LegalDocumentId } from '../schemas.js';
import { LEGAL_TEXT_VERSION } from './legalTextVersion.js';
import { privacyNotice } from './privacyNotice.js';
import { terms } from './terms.js';

const DOCUMENTS = { terms, privacy: privacyNotice };
const CONTACT_HEADING: LocalizedText = { tr: 'Bize ulaşın', en: 'Contact us' };

/** The app and the web pages both show this text. The operator's name and address come from the catalog. */
export async function getLegalDocument(
  database: Database,
  documentId: LegalDocumentId,
  language: Language,
): Promise<LegalDocument> {
  const { title, sections } = DOCUMENTS[documentId][language];
  const { contact } = await getVenueSettings(database);
  const contactSections = contact
    ? [
        {
          heading: CONTACT_HEADING[language],
          paragraphs: [contact.companyName, contact.address, contact.email, contact.phone],
        },
      ]
    : [];
  return { title, version: LEGAL_TEXT_VERSION, sections: [...sections, ...contactSections] };
}
