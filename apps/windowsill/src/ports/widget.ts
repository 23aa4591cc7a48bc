interface WidgetLink {
  /** Names the person and the world that the token was issued for. */
  owner: string;
  token: string;
}

/** The widget, which reads the server for itself with a token of its own. */
export interface WidgetHost {
  owner(): Promise<string | null>;
  link(link: WidgetLink): Promise<void>;
  reload(): Promise<void>;
  /** Forgets the token and the last doodle. */
  unlink(): Promise<void>;
}
