import { MAXIMUM_CONTACT_COUNT, type EmergencyCard } from '@care/domain/emergency/emergency-card';
import type { ReactElement } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';

import { Button, IconButton } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { Row } from '../../ui/layout.tsx';
import { Section } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';

export function ContactFields({ control }: { control: Control<EmergencyCard> }): ReactElement {
  const { fields, append, remove, swap } = useFieldArray({ control, name: 'contacts' });

  return (
    <Section title="Who to call, in order">
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <Row gap="none">
            <Text variant="title" isFlexible>
              Contact {index + 1}
            </Text>
            {index > 0 && (
              <IconButton
                icon="arrow-up"
                label={`Move contact ${index + 1} up`}
                onPress={() => swap(index, index - 1)}
              />
            )}
            <IconButton
              icon="trash-can-outline"
              label={`Remove contact ${index + 1}`}
              onPress={() => remove(index)}
            />
          </Row>
          <TextField
            control={control}
            name={`contacts.${index}.name`}
            label="Name"
            autoCapitalize="words"
          />
          <TextField
            control={control}
            name={`contacts.${index}.relationship`}
            label="Relationship"
            isOptional
          />
          <TextField
            control={control}
            name={`contacts.${index}.phoneNumber`}
            label="Phone number"
            hint="Put # before an extension"
            inputMode="tel"
          />
        </Card>
      ))}
      {fields.length < MAXIMUM_CONTACT_COUNT && (
        <Button
          icon="plus"
          label="Add a contact"
          onPress={() => append({ name: '', relationship: null, phoneNumber: '' })}
        />
      )}
    </Section>
  );
}
