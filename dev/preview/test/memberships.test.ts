import { test } from 'vitest';

import { openFromMore } from './flows.ts';
import { openPreview } from './preview-page.ts';

test('a new user is invited, joins and is removed', async () => {
  const owner = await openPreview({ email: 'dana@example.com' });
  await openFromMore(owner, /Care circle/);
  await owner.captureScreen('memberships', 'Pending invitations');

  await owner.pressButton('Invite');
  await owner.typeText('Their e-mail address', 'alex@example.com');
  await owner.pressControl('radio', 'Caregiver');
  await owner.captureScreen('invitation-editor', 'What they can see and do');
  await owner.pressButton('Send invitation');
  await owner.pressButton(/alex@example\.com/);
  await owner.captureScreen('membership-pending', 'Resend invitation');

  const member = await openPreview({
    email: 'alex@example.com',
    colorScheme: 'dark',
    viewport: { width: 320, height: 700 },
  });
  await member.captureScreen('invitation', "Join Maya's care circle");
  await member.typeText('Your name', 'Alex');
  await member.pressButton('Accept invitation for Maya');
  await openFromMore(member, /Care circle/);
  await member.captureScreen('own-membership', 'Leave this circle');
  await member.pressButton('Back');

  await owner.pressButton('Change access');
  await owner.captureScreen('membership-editor', "Alex, in Maya's circle");
  await owner.pressButton('Close');
  await owner.pressButton('Remove from circle');
  await owner.captureScreen('membership-removal', 'Remove Alex?');
  await owner.pressButton('Remove');
  await member.captureScreen('access-removed', 'Access removed');

  await owner.pressButton(/Activity log/);
  await owner.captureScreen('audit-events', 'You removed Alex');
});
