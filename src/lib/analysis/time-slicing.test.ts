import { runTimeSlicedLoop } from "./time-slicing";

let nowMilliseconds = 0;

beforeEach(() => jest.spyOn(Date, "now").mockImplementation(() => nowMilliseconds));
afterEach(() => jest.restoreAllMocks());

test("lets a timer run as soon as a slice has used its time", async () => {
  const events: (number | string)[] = [];
  setTimeout(() => events.push("timer"), 0);

  await runTimeSlicedLoop(4, (index) => {
    events.push(index);
    nowMilliseconds += 5;
  });

  expect(events).toEqual([0, 1, "timer", 2, 3]);
});

test("rejects before the next slice once the signal aborts", async () => {
  const controller = new AbortController();
  const processIndex = jest.fn(() => {
    nowMilliseconds += 10;
    controller.abort();
  });

  await expect(runTimeSlicedLoop(3, processIndex, controller.signal)).rejects.toMatchObject({
    name: "AbortError",
  });
  expect(processIndex).toHaveBeenCalledTimes(1);
});
