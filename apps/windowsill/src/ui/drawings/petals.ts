export type Petals = { deep: string; outer: string; inner: string };

const coral: Petals = { deep: "#D5665C", outer: "#EE8A7E", inner: "#F9C0B2" };

const generations: Petals[] = [
  coral,
  { deep: "#8269BD", outer: "#A48DDA", inner: "#D6C9F2" },
  { deep: "#DB9327", outer: "#F2B53F", inner: "#FBDF94" },
  { deep: "#5583C2", outer: "#7AA6DF", inner: "#C2DAF5" },
  { deep: "#B54578", outer: "#D96A9B", inner: "#F4B8D2" },
  { deep: "#D56A2F", outer: "#F08F4F", inner: "#FBCB9F" },
  { deep: "#9E2F35", outer: "#C9484C", inner: "#EE9891" },
];

export function petalsOf(generation: number): Petals {
  return generations[(generation - 1) % generations.length] ?? coral;
}
