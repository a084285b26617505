import { endpoints } from '@care/domain/api/endpoints';
import { dataCredits } from '@care/domain/legal/data-credits';
import { CONTACT_SECTION_ID } from '@care/domain/legal/endpoints';
import type { LegalDocument } from '@care/domain/legal/legal-document';
import { privacyPolicy } from '@care/domain/legal/privacy-policy';
import { termsOfUse } from '@care/domain/legal/terms-of-use';
import { formatDate } from '@care/domain/time/format';
import type { ReactElement } from 'react';

import { useServices } from '../../services/services.ts';
import { Button } from '../../ui/button.tsx';
import { ListCard } from '../../ui/card.tsx';
import { Icon } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Screen, ScrollContent } from '../../ui/screen.tsx';
import { Section } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { useAction } from '../../ui/use-action.ts';

function LegalScreen({ title, updatedDate, sections }: LegalDocument): ReactElement {
  const { apiUrl, linkOpener } = useServices();
  const openAction = useAction((url: string) => linkOpener.openUrl(url));
  const contactUrl = `${apiUrl}${endpoints.getPrivacyPage.path}#${CONTACT_SECTION_ID}`;

  return (
    <Screen title={title}>
      <ScrollContent>
        <Text variant="secondary">Updated {formatDate(updatedDate)}</Text>
        {sections.map(({ heading, paragraphs, links }) => (
          <Section key={heading} title={heading}>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph} selectable>
                {paragraph}
              </Text>
            ))}
            {links && (
              <ListCard>
                {links.map(({ label, url }) => (
                  <ListRow
                    key={url}
                    title={label}
                    trailing={<Icon name="open-in-new" />}
                    onPress={() => openAction.run(url)}
                  />
                ))}
              </ListCard>
            )}
          </Section>
        ))}
        <Button icon="open-in-new" label="Contact us" onPress={() => openAction.run(contactUrl)} />
      </ScrollContent>
    </Screen>
  );
}

export function PrivacyScreen(): ReactElement {
  return <LegalScreen {...privacyPolicy} />;
}

export function TermsScreen(): ReactElement {
  return <LegalScreen {...termsOfUse} />;
}

export function CreditsScreen(): ReactElement {
  return <LegalScreen {...dataCredits} />;
}
