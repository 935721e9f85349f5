import { readServiceUrls } from "./service-urls";

const ENVIRONMENT = {
  MODEL_URL: "https://files.example/model.bin",
  COLLECTOR_URL: "https://functions.example/collectStatistics",
};

test("a missing model address fails and names the variable", () => {
  expect(() => readServiceUrls({})).toThrow(/MODEL_URL.*not set/);
});

test("a plain HTTP address is refused", () => {
  expect(() => readServiceUrls({ ...ENVIRONMENT, MODEL_URL: "http://files.example/m" })).toThrow(
    /MODEL_URL.*HTTPS/,
  );
});

test("surrounding spaces and a trailing slash are ignored", () => {
  const urls = readServiceUrls({
    ...ENVIRONMENT,
    COLLECTOR_URL: ` ${ENVIRONMENT.COLLECTOR_URL}/\r`,
  });
  expect(urls.collectorUrl).toBe(ENVIRONMENT.COLLECTOR_URL);
});
