const TEXTS = {
  en: [
    'This link no longer works',
    'It has expired, or the report was deleted. Ask the sender for a new link.',
  ],
  pl: ['Ten link już nie działa', 'Link wygasł albo raport został usunięty. Poproś nadawcę o nowy link.'],
  de: [
    'Dieser Link funktioniert nicht mehr',
    'Er ist abgelaufen, oder der Bericht wurde gelöscht. Bitten Sie den Absender um einen neuen Link.',
  ],
  es: [
    'Este enlace ya no funciona',
    'Ha caducado o el informe se ha eliminado. Pide un enlace nuevo a quien te lo envió.',
  ],
};

const sections = Object.entries(TEXTS).map(
  ([language, [heading, advice]]) =>
    `<section lang="${language}"><h2>${heading}</h2><p>${advice}</p></section>`,
);

/** The same page for an expired, deleted or made-up link, so that it tells nothing about the report. */
export const GONE_PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Kelvmark</title>
<style>
  body { font: 1rem/1.5 system-ui, sans-serif; max-width: 34rem; margin: 3rem auto; padding: 0 1.5rem; }
  h2 { font-size: 1.1rem; margin: 2rem 0 0; }
  p { margin: 0; }
</style>
<h1>Kelvmark</h1>
${sections.join('\n')}
</html>
`;
