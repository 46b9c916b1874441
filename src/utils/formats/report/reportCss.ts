/**
 * The picture takes whatever height the text leaves, so the page count does not depend on the font. Nothing
 * has a fixed height or hides its overflow, and no type is under 6 pt, which a WebView would enlarge.
 */
export const REPORT_CSS = `
@page { size: A4; margin: 0; }
* { box-sizing: border-box; margin: 0; }
html { font: 9.5pt/1.25 Roboto, sans-serif; color: #000; overflow-wrap: anywhere; text-size-adjust: none; }
section { display: flex; flex-direction: column; gap: 3mm; min-height: 295mm; padding: 12mm 14mm 8mm; }
section + section { break-before: page; }
header { display: flex; align-items: center; gap: 2mm; padding-bottom: 2mm; border-bottom: 1.5pt solid; }
header svg { width: 8mm; height: 8mm; }
header b { flex: 1; font-size: 13pt; }
footer { display: flex; justify-content: space-between; gap: 6mm; margin-top: auto; padding-top: 1.5mm;
  border-top: 0.5pt solid #b4bec7; font-size: 7pt; }
footer span + span { white-space: nowrap; }
h1 { margin: 2mm 0 4mm; font-size: 17pt; line-height: 1.15; }
h2 { padding-bottom: 1.5mm; border-bottom: 1.5pt solid; font-size: 13pt; }
h3 { margin: 2mm 0 1mm; font-size: 9.5pt; }
dl { display: grid; grid-template-columns: max-content 1fr; gap: 1.2mm 4mm; }
dt, thead, small, footer, .notes, .muted { color: #4a545e; }
.warn, .warn small { color: #9a3c00; }
.notes { display: grid; gap: 1mm; font-size: 7.5pt; }
.notes:empty { display: none; }

table { width: 100%; border-collapse: collapse; font-size: 8.5pt; line-height: 1.15; }
th, td { padding: 1mm 0; border-bottom: 0.5pt solid #d5dbe0; }
th { font-weight: normal; text-align: left; }
td { padding-left: 1mm; text-align: right; overflow-wrap: normal; }
thead { font-size: 7.5pt; }
thead th, thead td { border-bottom-color: #000; }
small { display: inline-block; font-size: 7pt; }
.words { font-size: 7.5pt; }
.words small { font-size: 6.5pt; }
.mark { width: 7mm; white-space: nowrap; }
tbody .mark { font-weight: bold; }
th img { width: 20mm; height: 16mm; margin-right: 4mm; object-fit: contain; vertical-align: middle; }
.dense { font-size: 8pt; }
.dense h1 { margin: 1mm 0 3mm; font-size: 13pt; }
.halves { display: flex; align-items: flex-start; gap: 8mm; white-space: nowrap; }
.halves table { font-size: 7.5pt; }
.halves th, .halves td { padding: 0.55mm 0; }
.halves small { display: none; }
.regions { table-layout: fixed; }
.emissivity { width: 10mm; }
.reading { width: 27mm; }
.delta { width: 21mm; }

.evidence { display: flex; flex: 1; gap: 6mm; max-height: 150mm; }
figure { position: relative; flex: 1; }
figure img { position: absolute; width: 100%; height: 100%; object-fit: contain; object-position: left top; }
aside { width: 62mm; font-size: 8.5pt; }
aside h3 { margin-top: 4mm; }
.conditions dd { text-align: right; }
.comment { white-space: pre-wrap; }
.comment.long { font-size: 8pt; line-height: 1.2; }
`;
