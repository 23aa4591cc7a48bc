import { type Prompt, type Reveal, wordsFor } from "@windowsill/shared/rituals";

/** One prompt with both answers, in words. `theirs` is null once their account is deleted. */
export type Pair = { prompt: Prompt; mine: string; theirs: string | null; matched: boolean };

export function partnerOf({ partnerName }: Reveal): string {
  return partnerName ?? "Your partner";
}

export function pairsOf({ type, prompts, mine, theirs }: Reveal): Pair[] {
  return prompts.map((prompt, place) => {
    const [myValue = "", theirValue] = [mine.values[place], theirs?.values[place]];
    return {
      prompt,
      mine: wordsFor(prompt, myValue),
      theirs: theirValue === undefined ? null : wordsFor(prompt, theirValue),
      matched: type !== "question" && myValue === theirValue,
    };
  });
}

export function headlineOf({ type, matches, prompts, theirs }: Reveal): string {
  if (!theirs) return "Your half";
  if (type === "question") return "In your own words";
  if (type === "wyr") return matches ? "You chose the same" : "One of each";
  return matches ? `${matches} of ${prompts.length} match` : "Five things to discover";
}

function sentences(...parts: (string | null | undefined)[]): string {
  return parts
    .filter(Boolean)
    .map((part) => (/[.?!…]$/.test(part) ? part : `${part}.`))
    .join(" ");
}

/** What a screen reader says as a pair of cards turns. */
export function narrate({ prompt, mine, theirs, matched }: Pair, reveal: Reveal): string {
  const partner = partnerOf(reveal);
  if (reveal.type === "question") {
    return sentences(prompt.text, `You wrote: ${mine}`, `${partner} wrote: ${theirs}`);
  }
  return sentences(
    prompt.text,
    matched
      ? `A match. You both chose: ${mine}`
      : `You chose: ${mine}. ${partner} chose: ${theirs}`,
    reveal.mine.because && `Your reason: ${reveal.mine.because}`,
    reveal.theirs?.because && `${partner}’s reason: ${reveal.theirs.because}`,
  );
}
