export type Phone = "ios" | "android";

export const setupSteps: Record<Phone, { steps: string[]; footnote: string }> = {
  ios: {
    steps: [
      "Touch and hold your lock screen, then tap Customise.",
      "Choose the lock screen and tap Add Widgets.",
      "Find Windowsill and pick the round or the wide one.",
      "Tap Done. From now on, a tap on the doodle lets you draw back.",
    ],
    footnote:
      "There is one in colour for your home screen too. Your iPhone decides when widgets refresh, so a new doodle can take a little while.",
  },
  android: {
    steps: [
      "Touch and hold an empty part of your home screen.",
      "Tap Widgets and find Windowsill.",
      "Touch and hold Doodle, and drag it into place.",
      "From now on, a tap on the doodle lets you draw back.",
    ],
    footnote:
      "If your phone’s lock screen settings offer widgets, you can add it there too. It looks for a new doodle about every half hour.",
  },
};
