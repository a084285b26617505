import { pickDateOrTime, pressButton, pressControl, typeText } from './interactions.ts';

export async function submitEligibility(birthDate = '1988-04-12') {
  await pickDateOrTime('Your date of birth', birthDate);
  await pressControl('radio', 'Ontario, Canada');
  await pressControl('checkbox', 'I accept the terms and the disclaimer');
  await pressButton('Continue');
}

/** Starts on the Medications tab. */
export async function submitMedication(name) {
  await pressButton('Add medication');
  await typeText('Name', name);
  await typeText('Dose', '5');
  await pressButton('Save');
}
