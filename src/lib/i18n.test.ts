import { flattenObject, mapValues } from "es-toolkit/object";
import en from "@/locales/en.json";
import ko from "@/locales/ko.json";

const listPlaceholders = (locale: object) =>
  mapValues(flattenObject(locale), (text: string) => [...new Set(text.match(/{{.+?}}/g))].sort());

test("both languages have the same keys and placeholders", () => {
  expect(listPlaceholders(ko)).toEqual(listPlaceholders(en));
});
