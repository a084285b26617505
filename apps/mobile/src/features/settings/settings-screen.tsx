import { DISCLAIMER } from '@care/domain/legal/disclaimer';
import { PRIVACY_SUMMARY } from '@care/domain/legal/privacy-policy';
import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import { AiConsentToggle } from './ai-consent-toggle.tsx';
import { useAccountState } from '../../session/account-context.ts';
import { Card, ListCard } from '../../ui/card.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Screen, ScrollContent } from '../../ui/screen.tsx';
import { Section } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { useAppTheme } from '../../ui/theme.ts';
import { SignOutButton } from '../account/sign-out-button.tsx';
import { AppLockToggle } from '../app-lock/app-lock-toggle.tsx';

function LinkRow({
  route,
  ...rowProps
}: ComponentProps<typeof ListRow> & { route: string }): ReactElement {
  return <ListRow {...rowProps} onPress={() => router.navigate(route)} />;
}

export function SettingsScreen(): ReactElement {
  const { account } = useAccountState();
  const { colors } = useAppTheme();

  return (
    <Screen title="Settings">
      <ScrollContent>
        <ListCard>
          <LinkRow
            icon="account-outline"
            title={account.displayName ?? 'Add your name'}
            description={account.email}
            route="/display-name-editor"
          />
          <LinkRow icon="bell-outline" title="Notifications" route="/notification-settings" />
          <LinkRow icon="star-outline" title="Plans" route="/plans" />
        </ListCard>

        <Section title="Privacy">
          <Card>
            <AiConsentToggle />
            <AppLockToggle />
          </Card>
          <Text variant="secondary">{PRIVACY_SUMMARY}</Text>
        </Section>

        <Section title="Signing in">
          <ListCard>
            <LinkRow icon="key-outline" title="Passkeys" route="/passkeys" />
            <LinkRow icon="cellphone" title="Signed-in devices" route="/devices" />
          </ListCard>
        </Section>

        <Section title="Your data">
          <ListCard>
            <LinkRow icon="tray-arrow-down" title="Export your data" route="/export" />
            <LinkRow
              icon="delete-outline"
              iconColor={colors.error}
              title="Delete account"
              route="/delete-account"
            />
          </ListCard>
        </Section>

        <Section title="About">
          <ListCard>
            <LinkRow icon="shield-check-outline" title="Privacy policy" route="/legal/privacy" />
            <LinkRow icon="file-document-outline" title="Terms of use" route="/legal/terms" />
            <LinkRow icon="database-outline" title="Data credits" route="/legal/credits" />
          </ListCard>
          <Notice message={DISCLAIMER} />
        </Section>

        <SignOutButton />
      </ScrollContent>
    </Screen>
  );
}
