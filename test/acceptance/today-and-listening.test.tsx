import { screen } from "expo-router/testing-library";
import { PAIR_SIDES, getWordText } from "@/src/lib/content/catalog";
import { getPlayedSide } from "@/test/played-word";
import { pressControl, renderApp } from "@/test/render-app";

test("check 2: Today shows one pair, and its sentence contains both words", async () => {
  const { catalog } = (await renderApp()).services;
  const { id, wordA, wordB } = catalog.getPairForDay(1);
  const { text } = catalog.getSentence(id);

  expect(await screen.findByText("Day 1")).toBeVisible();
  for (const visibleText of [wordA, wordB, text])
    expect(screen.getByText(visibleText)).toBeVisible();
  expect(text.toLowerCase().split(/\W+/)).toEqual(expect.arrayContaining([wordA, wordB]));
});

test("check 3: a wrong choice is marked wrong and stored with correct=false", async () => {
  const app = await renderApp();
  const pair = app.services.catalog.getPairForDay(1);
  await pressControl("Start");
  const playedSide = await getPlayedSide(app, pair);
  const played = getWordText(pair, playedSide);
  const chosen = getWordText(
    pair,
    PAIR_SIDES.find((side) => side !== playedSide)!,
  );

  await pressControl(chosen);

  expect(screen.getByRole("button", { name: `${chosen}, wrong answer` })).toBeVisible();
  expect(await app.services.storage.listening.listTrials("2027-01-08")).toMatchObject([
    { played, chosen, correct: false },
  ]);
});
