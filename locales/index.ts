import en from './en.json';
import tr from './tr.json';

export const LANGUAGES = ['tr', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

export const translations = { en, tr };
