import { accountDeletionSection } from './deletion-policy.ts';
import type { LegalDocument } from './legal-document.ts';
import { ERASURE_DEADLINE_DAY_COUNT } from '../deletion/retention.ts';

export const PRIVACY_SUMMARY =
  'Your data is never sold or used for advertising. The app has no advertising or tracking library.';

export const privacyPolicy: LegalDocument = {
  title: 'Privacy policy',
  updatedDate: '2027-01-08',
  sections: [
    {
      heading: 'In short',
      paragraphs: [
        PRIVACY_SUMMARY,
        'We use what you enter only to run the app for you and the people you invite. You can export it or delete it at any time, on every plan.',
      ],
    },
    {
      heading: 'What we keep',
      paragraphs: [
        'About you: your e-mail address, your name if you give one, your date of birth and province (to check that you can use the app), your plan and store purchase references, and the public part of any passkey.',
        'About a child: the profile and photo, emergency card, notes, measurements, medications, doses, events and documents that you and the circle add, and the e-mail addresses that you invite. Much of this is health information.',
        'Your assistant chats and briefs, any AI output that you report to us, and how many AI requests you made each month.',
        'About each signed-in phone: its model, when it was last used, its notification token and the reminder times that it has set.',
        'We check your internet address against a list on our own server, to confirm that you are in Canada and not on a VPN. To limit sign-in attempts, we keep a scrambled form of it for a few hours.',
      ],
    },
    {
      heading: 'Who can see a record',
      paragraphs: [
        'The person who adds a child owns the record, decides what each circle member can see and do, and can remove a member at any time. An invitation shows the child’s name, and the owner’s name and e-mail address. Members see these too, with the child’s photo and each other’s names. A member can export what they can see.',
        'The owner can see when someone opens a document, exports the record or uses AI. Other users cannot see your chats or briefs.',
        'The record is not end-to-end encrypted, so the people who run our servers can technically reach it. They do so only to keep the service working, to review AI output that you report, or when the law requires it.',
      ],
    },
    {
      heading: 'AI features',
      paragraphs: [
        'The assistant, summaries and briefs are written by Claude, from Anthropic, which processes data outside Canada. Nothing is sent until both you and the record’s owner allow it.',
        'Each request sends your recent messages and the parts of the record that you can see: age, diagnoses, the profile’s “Good to know” text, notes, measurements, medications, doses and upcoming events. A brief adds its appointment’s notes. Requests leave out e-mail addresses, vault files, the emergency card, and the name and school in the profile. A name typed in a note, title or message is sent with it.',
        'You can turn AI features off in Settings. The app’s dictation runs on your phone, and we never receive audio.',
      ],
    },
    {
      heading: 'Other services we use',
      paragraphs: [
        'Apple and Google deliver notifications. A notification can show a child’s name and a time, but never a medication’s name. They also take payment, linked to a random account number. We never see your card.',
        'An e-mail provider delivers sign-in codes, invitations and account notices. None of these e-mails names a child.',
        'Sentry receives error reports, with your phone’s model and internet address, but without names, e-mail addresses or the text of records.',
        'If you sync an event, it is copied to the calendar that you choose, and so to that calendar’s provider.',
        'These companies may process data outside Canada, where other laws apply.',
      ],
    },
    {
      heading: 'How it is protected',
      paragraphs: [
        'Data is encrypted in transit. Vault files are encrypted on our servers, and the record on your phone is encrypted too. In Settings, you can lock the app and sign out a lost phone.',
      ],
    },
    {
      heading: 'How long we keep it',
      paragraphs: [
        `We keep a record until you delete it. The content of a deleted entry, or a deleted child’s whole record, is erased within ${ERASURE_DEADLINE_DAY_COUNT} days. An empty marker of a deleted entry stays, so that other phones remove it too.`,
        'A removed medication stays in the dose history for as long as it has a recorded dose. A chat or brief that quoted a deleted entry keeps that text until its author deletes it. AI output that you report stays until your account or that child’s record is deleted.',
      ],
    },
    accountDeletionSection,
    {
      heading: 'Your rights',
      paragraphs: [
        'You can see, correct, export and delete your information in the app, or ask us to. If we don’t resolve a concern, you can complain to the Office of the Privacy Commissioner of Canada.',
      ],
    },
  ],
};
