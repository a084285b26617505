create table documents (
  title text not null,
  kind text not null check (kind in ('report', 'form', 'other')),
  doc_date date,
  storage_key text not null,
  mime_type text not null,
  size_bytes integer not null
);
call define_collection('documents', 'documents', area => 'vault', author_column => 'uploaded_by');
