import { endpoints } from '@care/domain/api/endpoints';
import type { Document } from '@care/domain/documents/document';
import type { ReactElement } from 'react';

import { DocumentFields } from './document-fields.tsx';
import { documentFormSchema, type DocumentFormValues } from './document-form.ts';
import { DocumentLoader } from './document-loader.tsx';
import { useReviewTaskWriter } from './use-review-task-writer.ts';
import { useSession } from '../../session/session-context.ts';
import { EditorScreen } from '../../ui/form/editor-screen.tsx';
import { useSchemaForm } from '../../ui/form/use-schema-form.ts';

function DocumentEditor({ document }: { document: Document }): ReactElement {
  const { api, syncEngine } = useSession();
  const writeReviewTask = useReviewTaskWriter();
  const form = useSchemaForm(documentFormSchema, {
    hasFile: true,
    title: document.title,
    kind: document.kind,
    docDate: document.docDate,
    reviewDate: null,
  });

  async function saveDetails(values: DocumentFormValues): Promise<void> {
    const { title, kind, docDate } = values;
    await api.sendRequest(endpoints.updateDocument, {
      params: { childId: document.childId, documentId: document.id },
      body: { title, kind, docDate },
    });
    await writeReviewTask(values);
    await syncEngine.requestSync();
  }

  return (
    <EditorScreen title="Edit details" form={form} onSave={saveDetails}>
      <DocumentFields form={form} />
    </EditorScreen>
  );
}

export function DocumentEditorScreen(): ReactElement {
  return (
    <DocumentLoader requiredLevel="edit">
      {(document) => <DocumentEditor document={document} />}
    </DocumentLoader>
  );
}
