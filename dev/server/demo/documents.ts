import type { DocumentKind } from '@care/domain/documents/document';
import { addDays } from '@care/domain/time/dates';

import type { DemoFamily } from './demo-family.ts';
import { drawPdf } from './draw-pdf.ts';
import { drawPng } from './draw-png.ts';
import { PORTRAIT_DRAWING, TRAIN_DRAWING } from './drawings.ts';
import { uploadAvatar, uploadDocument } from '../uploads.ts';

const PDF_DOCUMENTS: { title: string; kind: DocumentKind; ageDays: number; lines: string[] }[] = [
  {
    title: 'IEP (Individual Education Plan)',
    kind: 'report',
    ageDays: 85,
    lines: [
      'Student: Maya',
      'School: Maple Grove Public School',
      '',
      'Strengths: visual memory, maps, reading aloud',
      'Needs: transitions, attention, noise',
      '',
      'Accommodations',
      '- A visual schedule on her desk',
      '- A five-minute warning before each change',
      '- Headphones for assemblies and the lunchroom',
    ],
  },
  {
    title: 'Occupational therapy report',
    kind: 'report',
    ageDays: 40,
    lines: ['Client: Maya', '', 'Now manages buttons and zippers.', 'Next goal: tying shoelaces.'],
  },
  {
    title: 'OAP (Ontario Autism Program)',
    kind: 'form',
    ageDays: 190,
    lines: ['Child: Maya', '', 'Our copy of the registration form.'],
  },
  {
    title: 'Disability Tax Credit',
    kind: 'form',
    ageDays: 300,
    lines: ['Child: Maya', '', 'Our copy of the application.'],
  },
];

export async function seedDocuments({
  owner,
  otherParent,
  child,
  today,
}: DemoFamily): Promise<void> {
  for (const { title, kind, ageDays, lines } of PDF_DOCUMENTS) {
    const docDate = addDays(today, -ageDays);
    await uploadDocument(owner, child.id, { title, kind, docDate, content: drawPdf(title, lines) });
  }

  await uploadDocument(otherParent, child.id, {
    title: 'Train picture for the OT',
    kind: 'other',
    docDate: addDays(today, -12),
    content: drawPng(TRAIN_DRAWING, 8),
    thumbnailBase64: drawPng(TRAIN_DRAWING, 4).toString('base64'),
  });
  await uploadAvatar(owner, child.id, drawPng(PORTRAIT_DRAWING, 4));
}
