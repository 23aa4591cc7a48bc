const sampleValues = { picks: [..."AAAAA"], wyr: ["A"], question: ["A walk by the river"] };

/** Answers today's ritual, with any whole answer unless one is given. */
export async function playToday(person, values) {
  const { ritual } = await person.home();
  return person.post(`/rituals/${ritual.id}/answers`, {
    values: values ?? sampleValues[ritual.type],
  });
}
