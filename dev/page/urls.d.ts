/** Filled in when the page is served. */
declare const URLS: { api: string; phones: string[] };
