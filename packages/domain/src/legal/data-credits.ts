import type { LegalDocument } from './legal-document.ts';

export const dataCredits: LegalDocument = {
  title: 'Data credits',
  updatedDate: '2027-01-08',
  sections: [
    {
      heading: 'Medication names and interactions',
      paragraphs: [
        'Our medication and interaction tables were written by an AI model, using facts from the sources below. No pharmacist has reviewed them, and none of these sources endorses this app.',
        'Health Canada’s Drug Product Database. Contains information licensed under the Open Government Licence – Canada.',
        'The US Food and Drug Administration’s tables of enzyme substrates, inhibitors and inducers, and drug labels from openFDA.',
        'The US Department of Veterans Affairs’ National Drug File – Reference Terminology (NDF-RT).',
        'The high-priority drug interactions listed by Phansalkar and others in the Journal of the American Medical Informatics Association, 2012.',
      ],
      links: [
        {
          label: 'Open Government Licence – Canada',
          url: 'https://open.canada.ca/en/open-government-licence-canada',
        },
        { label: 'openFDA', url: 'https://open.fda.gov' },
      ],
    },
    {
      heading: 'Region and VPN check',
      paragraphs: [
        'Country data is from DB-IP. Network (ASN) data is from DB-IP, Route Views and the Number Resource Organization. The ip-location-db project packages both. They are licensed under Creative Commons Attribution 4.0, and we use only the parts that our check needs.',
        'Our list of VPN and hosting networks draws on X4BNet’s lists_vpn, under the MIT License.',
      ],
      links: [
        { label: 'IP Geolocation by DB-IP', url: 'https://db-ip.com' },
        { label: 'Route Views', url: 'https://www.routeviews.org' },
        { label: 'Number Resource Organization', url: 'https://www.nro.net' },
        {
          label: 'Creative Commons Attribution 4.0',
          url: 'https://creativecommons.org/licenses/by/4.0/',
        },
        { label: 'X4BNet lists_vpn', url: 'https://github.com/X4BNet/lists_vpn' },
      ],
    },
  ],
};
