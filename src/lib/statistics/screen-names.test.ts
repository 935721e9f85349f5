import { readdirSync } from "node:fs";
import path from "node:path";
import { getScreenName } from "./screen-names";

const routeFiles = readdirSync(path.resolve(__dirname, "../../app"), { recursive: true })
  .map(String)
  .filter((file) => /^[^_+].*\.tsx$/.test(path.basename(file)));

test.each(routeFiles)("the route %s has a screen name", (file) => {
  const segments = file.replace(".tsx", "").split(path.sep);

  expect(getScreenName(segments.filter((segment) => segment !== "index"))).toBeDefined();
});

test("an unknown route has none", () => {
  expect(getScreenName(["+not-found"])).toBeUndefined();
});
