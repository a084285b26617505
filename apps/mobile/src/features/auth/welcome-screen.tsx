import { endpoints } from '@care/domain/api/endpoints';
import { ELIGIBLE_REGION } from '@care/domain/auth/eligibility';
import { DISCLAIMER } from '@care/domain/legal/disclaimer';
import {
  booleanField,
  createRequiredTextField,
  createTextField,
  dateField,
} from '@care/domain/validation/fields';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { object } from 'yup';

import { useSignInAction } from './use-sign-in-action.tsx';
import { sendRequest } from '../../api/send-request.ts';
import { useSessionManager } from '../../session/session-context.ts';
import { AppLogo } from '../../ui/app-logo.tsx';
import { Button } from '../../ui/button.tsx';
import { ChoiceField } from '../../ui/form/choice-field.tsx';
import { DateTimeField } from '../../ui/form/date-time-field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { ToggleField } from '../../ui/form/toggle-field.tsx';
import { useSchemaForm } from '../../ui/form/use-schema-form.ts';
import { Column, Row } from '../../ui/layout.tsx';
import { Screen, ScrollContent } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';

const REGION_CHOICES = [
  { value: ELIGIBLE_REGION, label: 'Ontario, Canada' },
  { value: 'other', label: 'Somewhere else' },
];

const welcomeSchema = object({
  birthDate: dateField,
  region: createRequiredTextField(16, 'Choose one'),
  hasAcceptedTerms: booleanField.oneOf([true], 'Accept to continue'),
  reviewerEmail: createTextField(254),
});

export function WelcomeScreen(): ReactElement {
  const sessionManager = useSessionManager();
  const [isReviewer, setIsReviewer] = useState(false);
  const { control, handleSubmit } = useSchemaForm(welcomeSchema, {
    birthDate: '',
    region: '',
    hasAcceptedTerms: false,
    reviewerEmail: '',
  });

  const submitAction = useSignInAction(
    handleSubmit(async ({ birthDate, region, reviewerEmail }) => {
      await sendRequest(sessionManager.services, endpoints.checkEligibility, {
        body: { birthDate, region, email: reviewerEmail || null },
      });
      await sessionManager.saveEligibility({ birthDate, region });
    }),
    () => setIsReviewer(true),
  );
  if (submitAction.blockingScreen) return submitAction.blockingScreen;

  return (
    <Screen navigation="none">
      <ScrollContent>
        <Column align="center">
          <AppLogo />
          <Text variant="headline" role="heading" isCentered>
            Child Care Companion
          </Text>
          <Text isCentered>One shared record for everyone who cares for your child.</Text>
        </Column>
        <DateTimeField
          control={control}
          name="birthDate"
          label="Your date of birth"
          mode="date"
          initialValue="1990-01-01"
          hint="You must be 18 or over"
        />
        <ChoiceField
          control={control}
          name="region"
          label="Where do you live?"
          choices={REGION_CHOICES}
        />
        <Column gap="none">
          <ToggleField
            control={control}
            name="hasAcceptedTerms"
            role="checkbox"
            label="I accept the terms and the disclaimer"
            hint={DISCLAIMER}
          />
          <Row isWrapping>
            <Button
              variant="text"
              label="Terms"
              isFlexible
              onPress={() => router.navigate('/legal/terms')}
            />
            <Button
              variant="text"
              label="Privacy"
              isFlexible
              onPress={() => router.navigate('/legal/privacy')}
            />
          </Row>
        </Column>
        {isReviewer && (
          <TextField
            control={control}
            name="reviewerEmail"
            label="E-mail address from the review notes"
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus
          />
        )}
        {submitAction.errorNotice}
        <Button
          variant="filled"
          label="Continue"
          isLoading={submitAction.isRunning}
          onPress={submitAction.run}
        />
      </ScrollContent>
    </Screen>
  );
}
