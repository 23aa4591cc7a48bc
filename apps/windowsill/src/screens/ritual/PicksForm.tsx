import type { Ritual } from "@windowsill/shared/rituals";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../ui/Button";
import { IconButton } from "../../ui/IconButton";
import { Notice } from "../../ui/Notice";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { TopBar } from "../../ui/TopBar";
import { layout, space } from "../../ui/theme";
import { nextOpenCard } from "./answerDraft";
import { LastLook } from "./LastLook";
import { Pager } from "./Pager";
import { PickCard } from "./PickCard";
import { PrivacyNote } from "./PrivacyNote";
import { StepsBar } from "./StepsBar";
import { useAnswer } from "./useAnswer";
import { usePageTurn } from "./usePageTurn";

export function PicksForm({ ritual }: { ritual: Ritual }): ReactElement {
  const { prompts, title } = ritual;
  const { values, change, seal, errors } = useAnswer(ritual);
  const firstOpen = nextOpenCard(values);
  const { page, turnTo, turnSoonTo } = usePageTurn(firstOpen);
  const total = prompts.length;
  const card = Math.min(page + 1, total);

  function pick(place: number, value: string): void {
    const picked = values.map((old, each) => (each === place ? value : old));
    change({ values: picked });
    turnSoonTo(nextOpenCard(picked, place));
  }

  const count = <Text variant="caption" tone="softInk">{`${card} of ${total}`}</Text>;
  const header = (
    <>
      <TopBar title={title} trailing={count} />
      <StepsBar current={card} total={total} />
    </>
  );
  const finish =
    firstOpen === total
      ? { label: "Seal my picks", onPress: seal }
      : { label: "Finish picking", onPress: () => turnTo(firstOpen) };
  const footer = (
    <>
      {errors.storing && <Notice kind="error" message={errors.storing} />}
      <View style={styles.turns}>
        <IconButton
          variant="outlined"
          icon={ChevronLeft}
          label="Previous card"
          disabled={page === 0}
          onPress={() => turnTo(page - 1)}
        />
        {page === total ? (
          <Button {...finish} style={styles.finish} />
        ) : (
          <>
            <PrivacyNote fill />
            <IconButton
              variant="outlined"
              icon={ChevronRight}
              label="Next card"
              // The seal appears under this button, where a double tap must not land.
              onPress={() => (page + 1 === total ? turnSoonTo(total) : turnTo(page + 1))}
            />
          </>
        )}
      </View>
    </>
  );

  return (
    <Screen title="Five picks" header={header} footer={footer} scroll={false} style={styles.body}>
      <Pager page={page} onPage={turnTo}>
        {prompts.map((prompt, place) => (
          <PickCard
            key={prompt.id}
            prompt={prompt}
            current={page === place}
            chosen={values[place]}
            onChoose={(value) => pick(place, value)}
          />
        ))}
        <LastLook prompts={prompts} values={values} current={page === total} onRevisit={turnTo} />
      </Pager>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: 0, paddingBottom: space.xs },
  turns: { flexDirection: "row", alignItems: "center", gap: space.md, minHeight: layout.control },
  finish: { flex: 1 },
});
