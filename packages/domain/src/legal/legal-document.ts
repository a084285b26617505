export interface LegalSection {
  heading: string;
  paragraphs: string[];
  links?: { label: string; url: string }[];
}

/** Plain text that both the app and the public pages show. */
export interface LegalDocument {
  title: string;
  updatedDate: string;
  sections: LegalSection[];
}
