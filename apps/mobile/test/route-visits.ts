// The accessibility test and the preview's layout test both visit these routes.

/**
 * The routes of Maya's owner, each with a text that its loaded screen shows. Maya takes Biphentin.
 * `resolveUrl` replaces each `{name}`.
 */
export const EXPECTED_TEXTS_BY_URL = {
  '/': "Today's doses",
  '/notes': 'Any date',
  '/medications': 'School breaks and holidays',
  '/calendar': 'Agenda',
  '/more': 'Over time',
  '/assistant': 'Not medical advice',
  '/audit-events': 'You made an AI request',
  '/brief?briefId={briefId}': 'Our questions',
  '/brief-editor?briefId={briefId}': 'Edit brief',
  '/briefs': 'Saved briefs',
  '/care-summary': 'Doses due',
  '/interaction-check': /Nothing is saved/,
  '/child-editor': "Child's name",
  '/child-profile': 'Time zone',
  '/delete-account': /record is erased/,
  '/delete-child?childId={childId}': /record is erased/,
  '/devices': 'This phone',
  '/display-name-editor': 'Your name',
  '/document?documentId={documentId}': 'Share',
  '/document-editor?documentId={documentId}': 'Kind',
  '/documents': /^PDF · /,
  '/dose-history': /Biphentin · |No doses in this month/,
  '/dose-log-editor?doseLogId={doseLogId}': 'Undo this record',
  '/doses?date={scheduledDate}&time={scheduledTime}': "See all of today's doses",
  '/emergency-card-editor?childId={childId}': 'Who to call, in order',
  '/emergency-numbers': 'Call 911',
  '/event?eventId={eventId}': /^Added by/,
  '/event-editor': 'Start time',
  '/export': 'Spreadsheets',
  '/help': 'Print',
  '/insights': 'Notes by category',
  '/inventory-editor?medicationId={medicationId}': 'Supply of Biphentin',
  '/invitation-editor': 'Role',
  '/invitations': 'No invitations',
  '/legal/credits': 'openFDA',
  '/legal/privacy': 'In short',
  '/legal/terms': 'Who can use the app',
  '/measurement-editor': 'Weight in kilograms',
  '/measurements': 'Weight (kg)',
  '/medication?medicationId={medicationId}': 'Supply',
  '/medication-editor?medicationId={medicationId}': 'How often',
  '/medication-restart-editor?medicationId={medicationId}': 'Restart Biphentin',
  '/medication-stop-editor?medicationId={medicationId}': 'Stop Biphentin',
  '/membership?membershipId={membershipId}': 'Remove from circle',
  '/membership-editor?membershipId={membershipId}': 'Role',
  '/memberships': "In Maya's circle",
  '/new-child-editor': 'Add a child',
  '/new-document-editor': 'Take a photo',
  '/note?noteId={noteId}': 'Edit note',
  '/note-editor?noteId={noteId}': 'What happened?',
  '/note-proposal-editor?messageId={messageId}&proposalId={proposalId}': 'What happened?',
  '/notification-settings': 'Send a test',
  '/passkeys': 'Sign in without a code',
  '/pattern?patternId=timeOfDay&rangeKey=all': /notes behind it$/,
  '/plans': /in the vault$/,
  '/school-break-editor': 'First day off',
  '/school-breaks': "Ontario's public holidays",
  '/settings': 'App lock',
  '/timeline': /Biphentin/,
  '/unsaved-writes': 'Nothing left to review',
  '/+not-found': "This link doesn't work",
};

export function resolveUrl(urlTemplate, params) {
  return urlTemplate.replace(/\{(\w+)\}/g, (_, name) => params[name]);
}

export function getPathname(urlTemplate) {
  return urlTemplate.split('?')[0];
}
