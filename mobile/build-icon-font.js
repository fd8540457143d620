// Writes assets/generated/: the Ionicons glyphs that src/ names, as a font and a glyph map.
const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const subsetFont = require('subset-font');

const ICON_SETS_PATH = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const sourceDirectory = path.join(__dirname, 'src');
const outputDirectory = path.join(__dirname, 'assets/generated');

function listQuotedWords() {
  return readdirSync(sourceDirectory, { recursive: true })
    .filter((fileName) => /\.tsx?$/.test(fileName))
    .map((fileName) => readFileSync(path.join(sourceDirectory, fileName), 'utf8'))
    .flatMap((source) => source.match(/(?<=['"])[a-z\d-]+(?=['"])/g) ?? []);
}

async function buildIconFont() {
  const quotedWords = new Set(listQuotedWords());
  const allGlyphs = Object.entries(require(`${ICON_SETS_PATH}/glyphmaps/Ionicons.json`));
  const glyphs = Object.fromEntries(allGlyphs.filter(([name]) => quotedWords.has(name)));
  const fullFont = readFileSync(require.resolve(`${ICON_SETS_PATH}/Fonts/Ionicons.ttf`));
  const font = await subsetFont(fullFont, String.fromCodePoint(...Object.values(glyphs)));

  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(path.join(outputDirectory, 'icons.ttf'), font);
  writeFileSync(path.join(outputDirectory, 'icon-glyphs.json'), JSON.stringify(glyphs));
}

void buildIconFont();
