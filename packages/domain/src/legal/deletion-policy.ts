import type { LegalDocument, LegalSection } from './legal-document.ts';
import { ERASURE_DEADLINE_DAY_COUNT } from '../deletion/retention.ts';

export const SUBSCRIPTION_WARNING =
  'Deleting your account does not cancel a subscription. Cancel it in the App Store or Google Play, or it keeps renewing.';

export const SHARED_RECORDS_NOTICE =
  'What you added to another family’s record stays there, shown as “Former member”.';

export const accountDeletionSection: LegalSection = {
  heading: 'When you delete your account',
  paragraphs: [
    'Every device is signed out, and everyone in your care circles loses access, at once.',
    `Your account, the records and files of the children that you added, your assistant chats and your briefs are erased from our servers, usually within minutes and always within ${ERASURE_DEADLINE_DAY_COUNT} days. Backups that still hold them expire within 30 days after that. This cannot be undone.`,
    SHARED_RECORDS_NOTICE,
    'Your other phones, and circle members’ phones, remove their copies when they next connect. A phone with entries that never synced keeps those, and the child’s profile, encrypted until the app is removed. We cannot recall exports, shared PDFs or copies in a calendar app.',
    SUBSCRIPTION_WARNING,
  ],
};

export const deletionPolicy: LegalDocument = {
  title: 'Delete your account',
  updatedDate: '2027-01-08',
  sections: [
    {
      heading: 'In the app',
      paragraphs: [
        'Open Child Care Companion and go to More, Settings, Delete account. You can export your data first.',
        'To delete one child’s record and keep your account, go to More, Child profile.',
      ],
    },
    {
      heading: 'Without the app',
      paragraphs: [
        'Write to the address below from the e-mail address of your account, with the subject “Delete my account”. We reply to confirm that the request is yours, and then delete the account.',
      ],
    },
    accountDeletionSection,
  ],
};
