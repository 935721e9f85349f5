import { getLogText, logInfo } from "./logger";

const getLastMessage = () => getLogText().split("\n").at(-1)!.replace(/^\S+ /, "");

test("directories are removed from paths and URLs", () => {
  logInfo("Cannot read file:///Users/name/private/a.wav or /data/user/0/b.wav");
  expect(getLastMessage()).toBe("Cannot read a.wav or b.wav");
});

test("identifiers are masked", () => {
  logInfo("Request for 3b241101-e2bb-4255-8caf-4136c566a962 failed");
  expect(getLastMessage()).toBe("Request for <id> failed");
});

test("only the latest 200 entries are kept", () => {
  for (let index = 0; index < 250; index++) logInfo(`entry ${index}`);
  expect(getLogText().split("\n")[0]).toMatch(/entry 50$/);
});
