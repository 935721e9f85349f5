/** One measured value of `npm run benchmark` or `npm run evaluate:speech`. */
export type Figure = {
  name: string;
  value: number;
  unit: string;
  target?: { atLeast: number } | { atMost: number };
  /** The raw values behind `value`, such as the peer's timing or the sample size. */
  detail?: string;
};

function meetsTarget({ value, target }: Figure): boolean {
  if (target === undefined) return true;
  return "atLeast" in target ? value >= target.atLeast : value <= target.atMost;
}

/** Prints one line for each figure, and sets exit code 1 if one misses its target. */
export function reportFigures(heading: string, figures: Figure[]): void {
  console.log(`\n${heading}`);
  const nameWidth = Math.max(...figures.map((figure) => figure.name.length));
  for (const figure of figures) {
    const columns = [
      meetsTarget(figure) ? "    " : "MISS",
      figure.name.padEnd(nameWidth),
      `${formatNumber(figure.value)} ${figure.unit}`.padEnd(14),
      formatTarget(figure.target).padEnd(16),
      figure.detail ?? "",
    ];
    console.log(columns.join("  ").trimEnd());
  }
  if (!figures.every(meetsTarget)) process.exitCode = 1;
}

function formatTarget(target: Figure["target"]): string {
  if (target === undefined) return "";
  return "atLeast" in target
    ? `target >= ${formatNumber(target.atLeast)}`
    : `target <= ${formatNumber(target.atMost)}`;
}

function formatNumber(value: number): string {
  return String(Number(value.toPrecision(4)));
}
