export const becauses = [
  "No contest.",
  "I changed my mind three times.",
  "It’s the one we’d still be talking about.",
  "I can picture your face.",
  "Ask me in winter and I’ll say the other.",
  "Only if you’re coming too.",
  "Nine-year-old me insists.",
  "I went with my stomach.",
];

/** What each of the two writes under a reveal. */
export const lines = [
  ["I would have bet money on you saying something else.", "I contain multitudes."],
  [null, "Read this on the bus and missed my stop."],
  ["To be continued over dinner.", "I’ll bring evidence."],
  ["All this time and I never knew that.", null],
  ["Putting this on the list for spring.", "The list is getting long. Good."],
  [null, "This is the most you answer there has ever been."],
  ["Keeping this one.", "Me too."],
  ["You made me laugh in a very quiet room.", "Not sorry."],
  ["I want the long version tonight.", null],
];

export const notes = [
  "You left the hall light on for me again. I notice every time.",
  "By the time this opens the interview will be over. However it went, I’m proud of you, and there’s lasagne.",
  "I walked past our bench and someone else was on it. I let them stay, but it was close.",
  "Look in the pocket of your green coat.",
  "Thank you for not trying to fix it yesterday. The toast was exactly right.",
  "Three more sleeps. I have been using your pillow and I’m not giving it back.",
  "You were singing to the kettle this morning and didn’t know I was up. Please never stop.",
  "I’m sorry about the map. You were right, and the wrong way had better cows.",
  "No reason. I was in the queue at the post office and felt lucky.",
  "Keep Saturday free. Wear shoes you don’t love.",
  "My mum asked after you before she asked after me. I thought you should know that you’ve won.",
  "I read the last chapter without you. I will act surprised.",
  "It rained all day and I didn’t mind, because it meant you’d want soup and a film.",
  "If today was long: bath’s on me, washing-up’s on me, and you may choose the terrible programme.",
  "I like who I am on ordinary weekdays with you.",
];

export const sealedNote = "Good morning. Don’t make breakfast. Be at the door in ten minutes.";

export const dates = [
  { title: "The day we got the keys", daysAgo: 290, yearly: true },
  { title: "Biscuit came home", daysAgo: 165, yearly: true },
  { title: "Night train to Fort William", daysAgo: -19, yearly: false },
];
