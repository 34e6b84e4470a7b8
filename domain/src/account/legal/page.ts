export const LEGAL_PAGES = ['terms', 'privacy', 'deletion', 'child-safety'] as const;
export type LegalPageName = (typeof LEGAL_PAGES)[number];

/** Who runs this deployment, and so is its data controller. */
export interface Publisher {
  name: string;
  email: string;
  /** Where someone without the app can get it. */
  downloadUrl: string;
}

export interface LegalPage {
  title: string;
  sections: [heading: string, ...paragraphs: string[]][];
}

export type LegalTexts = (publisher: Publisher) => Record<LegalPageName, LegalPage>;
