/** Longest texts, in characters as a person counts them. */
export const maxLength = {
  name: 30,
  answer: 500,
  because: 140,
  line: 280,
  note: 1000,
  momentPrompt: 80,
  dateTitle: 60,
} as const;

export const limits = {
  jsonBytes: 128 * 1024,
  imageBytes: 10 * 1024 * 1024,
  jpegPixels: 50_000_000,
  pngPixels: 16_000_000,
  photoSide: 1600,
  doodleSide: 512,
  inviteDays: 7,
  nudgesPerDay: 10,
  nudgeQueueSeconds: 3600,
  momentHours: 24,
  datesPerWorld: 200,
  passwordMin: 8,
  passwordMax: 200,
} as const;
