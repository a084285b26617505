export interface PdfViewerProps {
  uri: string;
}
