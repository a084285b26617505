import { requireSuccess, sendRequest } from '@care/dev-server/api-user';
import { endpoints } from '@care/domain/api/endpoints';

/** The fields with which an adult in Ontario passes the eligibility check and signs in. */
export const ELIGIBILITY = { birthDate: '1988-04-12', region: 'CA-ON', hasAcceptedTerms: true };

/** Requests a code for `email`, and reads it from the mail. */
export async function requestSignInCode({ url, mailInbox }, email) {
  requireSuccess(await sendRequest(url, endpoints.requestSignInCode, { body: { email } }));
  return mailInbox.listMessages(email).at(-1).text.match(/\d{6}/)[0];
}
