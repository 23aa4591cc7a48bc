import { expect, test } from "vitest";
import { startCluster } from "./cluster";

test("1,000 couples answering at once from growth 99 get one reveal and one bloom each", async () => {
  const cluster = await startCluster();
  const { processes, sql } = cluster;
  const couples = await cluster.couples(1000);
  await sql`update couples set points = 99`;

  const replies = await Promise.all(
    couples.flatMap(({ ana, ben, answer }) =>
      [ana, ben].map((person, index) =>
        processes[index].call(person, "POST", answer.path, answer.body),
      ),
    ),
  );
  expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([201]));
  expect(replies.filter(({ data }) => data.state === "revealed")).toHaveLength(1000);

  const outcomes = await sql`select count(*)::int as couples, points, rituals_revealed as reveals,
      (select array_agg(state::text) from rituals where couple_id = couples.id) as rituals,
      (select array_agg(generation) from blooms where couple_id = couples.id) as blooms,
      (select array_agg(kind::text order by kind::text) from keepsake_entries
        where couple_id = couples.id and kind <> 'match') as entries
    from couples group by 2, 3, 4, 5, 6`;
  expect([...outcomes]).toEqual([
    {
      couples: 1000,
      points: 101,
      reveals: 1,
      rituals: ["revealed"],
      blooms: [1],
      entries: ["bloom", "ritual"],
    },
  ]);
});
