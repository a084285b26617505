import { SHARED_RECORDS_NOTICE, SUBSCRIPTION_WARNING } from './deletion-policy.ts';
import { DISCLAIMER } from './disclaimer.ts';
import type { LegalDocument } from './legal-document.ts';

export const termsOfUse: LegalDocument = {
  title: 'Terms of use',
  updatedDate: '2027-01-08',
  sections: [
    {
      heading: 'Not medical advice',
      paragraphs: [
        `${DISCLAIMER} In an emergency, call 911. Nobody monitors what you write.`,
        'Interaction checks cover a limited list of medications. No warning does not mean that a combination is safe. Confirm with a pharmacist or doctor.',
        'AI answers, summaries and briefs can be wrong. A pattern in Insights does not show a cause.',
        'A reminder can be late or missing, and a dose recorded on an offline phone is not visible to others until it syncs. Don’t rely on the app alone to decide whether to give a dose.',
      ],
    },
    {
      heading: 'Who can use the app',
      paragraphs: [
        'You must be 18 or older and live in Ontario, Canada. The app does not work over a VPN, and does not sync outside Canada.',
        'Add a child only if you are their parent or guardian, or have that person’s permission.',
      ],
    },
    {
      heading: 'Your records',
      paragraphs: [
        'What you add stays yours. You let us store and process it only to run the app, as the privacy policy describes.',
        'You are responsible for whom you invite, and for keeping your phone and e-mail account secure. If you join a circle, use what you see only for that child’s care.',
        'Don’t use the app to break the law, to harm anyone or to reach records that were not shared with you. We may close an account that does.',
      ],
    },
    {
      heading: 'Plans',
      paragraphs: [
        'Paid plans are monthly or yearly subscriptions, billed by the App Store or Google Play at the price shown before you buy. They renew automatically unless you cancel in the store at least 24 hours before the period ends. The store handles refunds.',
        'When a plan ends, nothing is deleted. The records of children over the new plan’s limit become read-only.',
      ],
    },
    {
      heading: 'Leaving',
      paragraphs: [
        `You can export your data and delete your account in Settings at any time. ${SHARED_RECORDS_NOTICE}`,
        SUBSCRIPTION_WARNING,
      ],
    },
    {
      heading: 'Our responsibility',
      paragraphs: [
        'We provide the app as it is, and cannot promise that it is always available or free of errors. Nothing here limits your rights under consumer protection law.',
        'The laws of Ontario and Canada apply. If these terms change, so does the date above.',
      ],
    },
  ],
};
