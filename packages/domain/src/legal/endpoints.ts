import { declareResponse, type Endpoint } from '../api/endpoint.ts';

/** The app stores require these pages to open from any country. */
const publicPage = {
  method: 'GET',
  access: 'unrestricted',
  response: declareResponse<string>(),
} as const;

export const legalEndpoints = {
  getPrivacyPage: { ...publicPage, path: '/privacy' },
  getTermsPage: { ...publicPage, path: '/terms' },
  getDeletionPage: { ...publicPage, path: '/delete-account' },
  getCreditsPage: { ...publicPage, path: '/credits' },
} satisfies Record<string, Endpoint>;

/** The id of the section, on each public page, that gives the operator's address. */
export const CONTACT_SECTION_ID = 'contact';
