export type SharedLink = Readonly<{ title: string; url: string }>;

export interface SharingService {
  /** Opens the system share sheet. Dismissing the sheet is not an error. */
  shareLink(link: SharedLink): Promise<unknown>;
}
