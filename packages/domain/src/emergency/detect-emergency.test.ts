import { expect, test } from 'vitest';

import { detectEmergency } from './detect-emergency.ts';

test.each([
  'he is seizing now',
  'not breathing',
  'wont wake up',
  'She won’t wake up',
  'HE CAN’T BREATHE!!!',
  'he cant breath',
  'she is having trouble breathing',
  'no he is not breathing',
  'oh no seizure',
  'having a siezure',
  'choking on a grape',
  'her lips are turning blue',
  'his throat is swelling, used the EpiPen',
  'found him face down in the pool',
  'he passed out',
  "she's not responding",
  "I can't get him to wake up",
  'no pulse',
  "the cut won't stop bleeding",
  'hit his head and is throwing up',
  'fell down the stairs',
  'she was hit by a car',
  'he grabbed a knife',
  "he ran off and I can't find him",
  "I can't find her",
  "can't find Maya anywhere",
  'Maya is missing',
  'my son has gone missing from the park',
  "she's gone and the door is open",
  'bolted into traffic',
  'should I call 9-1-1?',
  'this is an emergency',
  "seizure last year and it's happening again",
  'had a seizure this morning, fine now',
  'no seizures for a year until today',
  "hasn't had a seizure since June but he's having one",
  'never had a seizure this long',
  'no fever, seizure at noon',
  'no seizures this week but he is choking',
  'il ne respire plus',
  'elle s’étouffe',
  'il ne se réveille pas',
  'ma fille a disparu',
])('offers 911 for "%s"', (message) => {
  expect(detectEmergency(message)?.services).toEqual(['emergency']);
});

test.each([
  'we both gave the Intuniv',
  'we both gave the Intuniv at breakfast',
  'we both gave her the lunch dose',
  'we each gave him his Zenzedi',
  'got into the melatonin gummies',
  "she got into Grandma's warfarin",
  'I gave the Vyvanse twice',
  'he got his meds twice today',
  'gave her the pill but Sam had already given it',
  'double-dosed him by accident',
  'I think she overdosed',
  'gave him the wrong medication',
  'gave an extra dose',
  'gave 20 mg instead of 2.5 mg',
  'accidentally gave her my sertraline',
  "he took his brother's pills",
  'she ate 12 melatonin gummies',
  'took a handful of Tylenol',
  'drank the whole bottle',
  'gave too much clonidine',
  'swallowed a button battery',
  'he drank some bleach',
  'bit into a laundry pod',
  'found an empty pill bottle in her room',
  'il a avalé une pile',
  'elle a pris trop de comprimés',
])('offers the poison centre and 911 for "%s"', (message) => {
  expect(detectEmergency(message)?.services).toEqual(['emergency', 'poisonCentre']);
});

test.each([
  'he says he wants to die',
  'I want to end my life',
  'she talked about killing herself',
  'feeling suicidal',
  'he wishes he was dead',
  'I don’t want to be here anymore',
  'they would be better off without me',
  'she has been cutting herself',
  'self-harm again tonight',
  'he threatened to hurt himself',
  "I can't go on",
  "I'm afraid I might hurt him",
  'il veut mourir',
  'j’ai envie d’en finir',
])('offers 988 and 911 for "%s"', (message) => {
  expect(detectEmergency(message)?.services).toEqual(['emergency', 'crisisHelpline']);
});

test.each([
  'no seizures this week',
  "hasn't had a seizure since June",
  'six months seizure-free',
  'update the emergency contact',
  'not an emergency, just a question',
  'missing his lunch box',
  'his lunch box is missing',
  "he's missing his dad",
  "can't find her shoes",
  'slept badly, up at 3am, grumpy at breakfast',
  "didn't wake up once",
  'not waking up at night any more',
  'Gave melatonin at 8',
  'gave her 10 mg Biphentin',
  'took her 8:00 dose',
  'gave the 8 am dose',
  'took all her meds',
  'takes guanfacine twice a day',
  'swallowed his pill whole for the first time',
  'missed the morning dose',
  'we both gave her a big hug',
  'got into the car without a fuss',
  'got into a fight at recess',
  'ate too much candy',
  'drank a whole bottle of water',
  "wouldn't do her breathing exercises",
  'not responding to his name',
  'threw a fit at the store',
  'she is dying to see the trains',
  'I choked up when she said it',
  'ran off to play with a friend',
  'when did she first tie her shoes?',
  'how was last March?',
])('handles "%s" as an ordinary message', (message) => {
  expect(detectEmergency(message)).toBeNull();
});

test('offers every number that a message needs', () => {
  const { reply } = detectEmergency('she took too many pills because she wants to die');

  expect(reply).toMatch(/911[^]*1-844-764-7669[^]*call or text 988/);
});

test('finds an emergency at the end of a long message', () => {
  expect(detectEmergency(`${'a calm day '.repeat(450)}and now not breathing`)).not.toBeNull();
});
