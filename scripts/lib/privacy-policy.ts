import path from "node:path";
import privacyPolicy from "@/content/privacy-policy.json";

/** The published policy in each language, from the source that the Privacy screen shows. */
export function renderPolicyFiles(): { filePath: string; markdown: string }[] {
  return Object.entries(privacyPolicy).map(([language, { title, summary, sections }]) => {
    const blocks = [
      "<!-- Generated from content/privacy-policy.json by `npm run build:privacy`. -->",
      `# ${title}`,
      summary,
      ...sections.flatMap(({ heading, paragraphs }) => [`## ${heading}`, ...paragraphs]),
    ];
    return {
      filePath: path.resolve(__dirname, `../../docs/privacy-policy.${language}.md`),
      markdown: `${blocks.join("\n\n")}\n`,
    };
  });
}
