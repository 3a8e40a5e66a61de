import { isAiSourceType, type AiDeclaration } from './declaration';
import type { TextTags } from './textTags';

interface GeneratorRule {
  generator: string | null;
  /** Tests for a structure that the tool writes. A mention of its name is not one. */
  matches(tags: TextTags): boolean;
}

const COMFYUI_GRAPH = /"class_type": ?"|"last_node_id": ?\d/;
const INVOKEAI_PNG_KEYS = ['invokeai_metadata', 'invokeai_graph', 'sd-metadata'];
const FOOOCUS_VERSION = /(Version|"version"): "?Fooocus v\d/;
const AUTOMATIC1111_PARAMETERS = /^Steps: \d+, (.{0,200}, )?Sampler: /m;
const MIDJOURNEY_JOB_ID = /Job ID: [\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}\s*$/;
/** China's mandatory label (GB 45438-2025). 1 means generated; 2 and 3 mean possibly generated. */
const AIGC_LABEL = /"Label": ?"1"/;
/** Google's credit line names the tool, but counts only beside a digital source type. */
const TOOL_CREDIT = /^(?:Made|Edited) with (.+)/;

function matchesAny(pattern: RegExp, ...texts: (string | undefined)[]): boolean {
  return texts.some((text) => text !== undefined && pattern.test(text));
}

/** Other tools imitate the AUTOMATIC1111 format, so its rule follows theirs. */
const GENERATOR_RULES: GeneratorRule[] = [
  {
    generator: 'ComfyUI',
    matches: ({ png, exif }) =>
      matchesAny(COMFYUI_GRAPH, png.prompt, png.workflow, exif.Make, exif.Model, exif.UserComment),
  },
  { generator: 'InvokeAI', matches: ({ png }) => INVOKEAI_PNG_KEYS.some((key) => key in png) },
  {
    generator: 'Fooocus',
    matches: ({ png, exif }) =>
      'fooocus_scheme' in png ||
      matchesAny(FOOOCUS_VERSION, png.parameters, png.Comment, exif.UserComment),
  },
  {
    generator: 'NovelAI',
    matches: ({ png, exif }) => matchesAny(/^NovelAI\b/, png.Software, exif.Software),
  },
  {
    generator: 'AUTOMATIC1111',
    matches: ({ png, exif }) =>
      matchesAny(AUTOMATIC1111_PARAMETERS, png.parameters, exif.UserComment),
  },
  {
    generator: 'Midjourney',
    matches: ({ png, exif, xmp }) =>
      matchesAny(MIDJOURNEY_JOB_ID, png.Description, exif.ImageDescription, xmp.description),
  },
  {
    generator: null,
    matches: ({ png, xmp }) => matchesAny(AIGC_LABEL, png.AIGC, xmp.AIGC),
  },
];

/** `CreatorTool` is not used as the name, because it is often the editor that saved the file last. */
function findIptcDeclarations({ xmp }: TextTags): AiDeclaration[] {
  if (!isAiSourceType(xmp.DigitalSourceType ?? '') && !xmp.AISystemUsed) return [];
  return [{ generator: xmp.AISystemUsed || (xmp.Credit?.match(TOOL_CREDIT)?.[1] ?? null) }];
}

/** Lists the declarations in generator metadata, then those in IPTC's XMP properties. */
export function findTagDeclarations(tags: TextTags): AiDeclaration[] {
  return [...GENERATOR_RULES.filter((rule) => rule.matches(tags)), ...findIptcDeclarations(tags)];
}
