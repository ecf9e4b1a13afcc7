/** Stored with each consent. Change it with the terms, the privacy notice or the wording of a consent in the app. */
export const LEGAL_TEXT_VERSION = '2027-01-10';
