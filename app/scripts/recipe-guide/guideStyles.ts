/** Extends the recipe styles. Every page is a fixed box, so page numbers are known before printing. */
export const GUIDE_CSS = `
@page { size: 210mm 297mm; margin: 0; }
a { color: inherit; text-decoration: none; }
h1 { font-size: 32pt; line-height: 1.1; letter-spacing: -0.5pt; }
.page { position: relative; width: 210mm; height: 297mm; overflow: hidden; break-after: page; }
.page:last-child { break-after: auto; }
.page > .content { position: absolute; inset: 40pt 42pt 54pt; }
.page > footer { position: absolute; inset: auto 42pt 24pt; display: flex; align-items: center; gap: 6pt; color: #55645f; font-size: 9.5pt; }
.page > footer .logo { width: 12pt; color: var(--tone); }
.page > footer b { margin-left: auto; color: var(--tone); }
.page .recipe { display: flex; flex-direction: column; min-height: 100%; font-size: 12.5pt; }
.page .recipe .columns { flex: 1; margin-top: 20pt; }
.page .recipe .ingredients li { padding: 3.6pt 0; font-size: 11pt; }
.page .recipe .ingredients b { width: 45pt; }
.page .recipe header .picture { width: 172pt; }
.logo { display: block; fill: currentColor; }
.lead { margin: 8pt 0 16pt; font-size: 12pt; }

.cover { background: #0a6b59; color: #fff; }
.cover .brand { display: flex; align-items: center; gap: 10pt; margin-top: 14pt; font-size: 24pt; font-weight: 700; }
.cover .logo { width: 36pt; color: #8ff0d2; }
.cover h1 { margin: 50pt 0 14pt; font-size: 76pt; line-height: 1; letter-spacing: -2.5pt; }
.cover p { width: 380pt; color: #d3efe6; font-size: 20pt; line-height: 1.3; }
.cover .dish { position: absolute; }

.contents .columns { margin-top: 16pt; column-count: 2; column-gap: 26pt; }
.contents section { padding-bottom: 12pt; break-inside: avoid; }
.entry { display: flex; align-items: baseline; gap: 5pt; font-size: 10.5pt; line-height: 20pt; }
.entry .leader { flex: 1; border-bottom: 0.5pt solid #dbe3df; }
.entry.major { color: var(--tone); font-size: 13pt; font-weight: 700; line-height: 22pt; }

.introduction .promises { display: grid; grid-template-columns: 1fr 1fr; gap: 8pt; margin: 16pt 0 4pt; }
.introduction .promises li { display: flex; align-items: center; gap: 8pt; padding: 10pt 12pt; border-radius: 12pt; background: var(--tint); font-size: 10.5pt; font-weight: 700; }
.introduction .promises .logo { width: 14pt; flex: none; color: var(--tone); }
.introduction h3 { margin-top: 13pt; color: var(--tone); font-size: 14pt; }
.introduction p { margin-top: 4pt; font-size: 11pt; }
.introduction .small-print { margin-top: 6pt; font-size: 9.5pt; }

.meal-plan .day { margin-bottom: 9pt; padding: 11pt 14pt; border-radius: 16pt; background: #f1f5f3; }
.meal-plan .day > div { display: flex; align-items: baseline; justify-content: space-between; font-size: 10.5pt; }
.meal-plan h3 { color: var(--tone); font-size: 15pt; }
.meal-plan ul { display: grid; grid-template-columns: 1fr 1.3fr 1.4fr 1fr 1fr; gap: 10pt; font-size: 9.5pt; line-height: 1.25; }
.meal-plan li > * { display: block; margin-top: 3pt; }
.meal-plan .picture { width: 60pt; }
.meal-plan a b { color: var(--tone); }

.chapter { background: var(--tint); }
.chapter .eyebrow { font-size: 14pt; }
.chapter h1 { color: var(--tone); font-size: 52pt; letter-spacing: -1.5pt; }
.chapter .lead { width: 430pt; margin-bottom: 20pt; font-size: 15pt; }
.chapter ul { display: grid; grid-template-columns: repeat(var(--column-count), 1fr); gap: 12pt 14pt; text-align: center; }
.chapter li { font-size: 10.5pt; line-height: 1.25; }
.chapter .picture { width: calc(170pt - 20pt * var(--column-count)); margin: 0 auto 5pt; }
.chapter li b { color: var(--tone); }
`;
