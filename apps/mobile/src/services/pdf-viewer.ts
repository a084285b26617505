export interface PdfViewerProps {
  uri: string;
  /** Called for a file that is damaged or needs a password. */
  onError: () => void;
}
