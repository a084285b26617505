import { endpoints } from '@care/domain/api/endpoints';
import { dataCredits } from '@care/domain/legal/data-credits';
import { deletionPolicy } from '@care/domain/legal/deletion-policy';
import { privacyPolicy } from '@care/domain/legal/privacy-policy';
import { termsOfUse } from '@care/domain/legal/terms-of-use';

import { renderLegalPage } from './render-legal-page.ts';
import type { Feature } from '../../context.ts';
import { registerEndpoint } from '../../http/register-endpoint.ts';

const publicPages = [
  { endpoint: endpoints.getPrivacyPage, legalDocument: privacyPolicy },
  { endpoint: endpoints.getTermsPage, legalDocument: termsOfUse },
  { endpoint: endpoints.getDeletionPage, legalDocument: deletionPolicy },
  { endpoint: endpoints.getCreditsPage, legalDocument: dataCredits },
];

export const legalFeature: Feature = {
  registerRoutes(server, { supportEmail }) {
    const footerLinks = publicPages.map(({ endpoint, legalDocument }) => ({
      label: legalDocument.title,
      url: endpoint.path,
    }));

    for (const { endpoint, legalDocument } of publicPages) {
      const page = renderLegalPage(legalDocument, { supportEmail, footerLinks });
      registerEndpoint(server, endpoint, ({ reply }) => {
        reply.type('text/html; charset=utf-8');
        return page;
      });
    }
  },
};
