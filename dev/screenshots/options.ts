import { type Language, LANGUAGES } from '@veilogg/domain/records';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { ColorScheme } from '../../mobile/src/theme/colors';

const DEFAULT_OUTPUT_DIRECTORY = path.join(__dirname, '../output');

const COLOR_SCHEMES = ['light', 'dark'] as const;

export interface Variant {
  language: Language;
  viewport: { width: number; height: number };
}

export interface ScreenshotOptions {
  /** Prefixes of scene names; empty for every scene. */
  sceneFilters: string[];
  variants: Variant[];
  colorSchemes: ColorScheme[];
  isLargeText: boolean;
  isFullHeight: boolean;
  outputDirectory: string;
  /** A preview that is already running; without it, one is exported. */
  previewOrigin: string | undefined;
}

function parseChoices<Choice extends string>(optionName: string, text: string, choices: readonly Choice[]): Choice[] {
  return text.split(',').map((value) => {
    const choice = choices.find((candidate) => candidate === value);
    if (!choice) throw new Error(`--${optionName} takes ${choices.join(', ')}; received "${value}".`);
    return choice;
  });
}

function parseViewport(text: string): Variant['viewport'] {
  const match = /^(\d{3,4})x(\d{3,4})$/.exec(text);
  if (!match) throw new Error(`--size takes WIDTHxHEIGHT, such as 360x640; received "${text}".`);
  return { width: Number(match[1]), height: Number(match[2]) };
}

export function parseScreenshotOptions(args: string[]): ScreenshotOptions {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      language: { type: 'string', default: 'en' },
      size: { type: 'string', default: '390x844' },
      appearance: { type: 'string', default: COLOR_SCHEMES.join(',') },
      'large-text': { type: 'boolean', default: false },
      'full-height': { type: 'boolean', default: false },
      output: { type: 'string', default: DEFAULT_OUTPUT_DIRECTORY },
      preview: { type: 'string' },
    },
  });
  const languages = parseChoices('language', values.language, LANGUAGES);
  const viewports = values.size.split(',').map(parseViewport);
  return {
    sceneFilters: positionals,
    variants: languages.flatMap((language) => viewports.map((viewport) => ({ language, viewport }))),
    colorSchemes: parseChoices('appearance', values.appearance, COLOR_SCHEMES),
    isLargeText: values['large-text'],
    isFullHeight: values['full-height'],
    outputDirectory: path.resolve(values.output),
    previewOrigin: values.preview,
  };
}
