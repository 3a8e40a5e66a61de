import { decode as decodeCbor } from '@stablelib/cbor';
import { z } from 'zod';

import type { Container } from './container';
import { isAiSourceType, type AiDeclaration } from './declaration';
import { findCborData, listEmbeddedSuperboxes, listSuperboxes, type Superbox } from './jumbf';

/** The CBOR that one file may have decoded. An ordinary manifest needs under 4 KB. */
const CBOR_BUDGET_BYTES = 64 * 1024;
const MAX_NAME_LENGTH = 256;
// Manifests of 2023 predate the standard field: Adobe's use a parameter, Microsoft's a fixed phrase.
const LEGACY_AI_DESCRIPTION = /^(Generated with AI|AI Generated Image)$/;
const LEGACY_SOURCE_TYPE_KEY = 'com.adobe.digitalSourceType';

/** Version 1 of C2PA names a tool with a string, and version 2 with an object. */
const toolNameSchema = z
  .union([z.string(), z.object({ name: z.string() }).transform(({ name }) => name)])
  .transform((name) => name.slice(0, MAX_NAME_LENGTH))
  .optional()
  .catch(undefined);
const optionalTextSchema = z.string().optional().catch(undefined);

const actionSchema = z.object({
  digitalSourceType: optionalTextSchema,
  description: optionalTextSchema,
  softwareAgent: toolNameSchema,
  parameters: z.object({ [LEGACY_SOURCE_TYPE_KEY]: optionalTextSchema }).nullish(),
});
type Action = z.infer<typeof actionSchema>;

/** An actions assertion, as its actions and templates. Microsoft's of 2023 is a bare array. */
const actionListSchema = z.union([
  z.array(actionSchema),
  z
    .object({ actions: z.array(actionSchema), templates: z.array(actionSchema).nullish() })
    .transform(({ actions, templates }) => [...actions, ...(templates ?? [])]),
]);

const claimSchema = z.object({
  claim_generator: toolNameSchema,
  claim_generator_info: z.preprocess(
    (info) => (Array.isArray(info) ? info[0] : info),
    toolNameSchema,
  ),
});

type BoxDecoder = <Value>(box: Superbox | undefined, schema: z.ZodType<Value>) => Value | undefined;

/** The decoder returns undefined for a box that is missing, malformed or over the budget. */
function createBoxDecoder(): BoxDecoder {
  let remainingBytes = CBOR_BUDGET_BYTES;
  return (box, schema) => {
    const data = box && findCborData(box);
    if (!data || data.length > remainingBytes) return undefined;
    remainingBytes -= data.length;
    try {
      return schema.parse(decodeCbor(data, { strictMapKeys: true }));
    } catch {
      return undefined;
    }
  };
}

function isAiAction({ digitalSourceType, parameters, description = '' }: Action): boolean {
  const sourceType = digitalSourceType ?? parameters?.[LEGACY_SOURCE_TYPE_KEY];
  return sourceType ? isAiSourceType(sourceType) : LEGACY_AI_DESCRIPTION.test(description);
}

/** Drops the version and the C2PA library from a name such as `Adobe_Firefly/1.0 c2pa-rs/0.25`. */
function getApplicationName(claimGenerator: string): string {
  const [name] = claimGenerator.split(/\/| (?:adobe_)?c2pa/i, 1);
  return name.replaceAll('_', ' ');
}

function joinToolNames(softwareAgent: string, application: string): string {
  if (application.includes(softwareAgent)) return application;
  return softwareAgent.includes(application) ? softwareAgent : `${softwareAgent} (${application})`;
}

function findManifestDeclarations(manifest: Superbox, decodeBox: BoxDecoder): AiDeclaration[] {
  const boxes = listSuperboxes(manifest.content);
  const assertionStore = boxes.find(({ label }) => label === 'c2pa.assertions');
  const aiAction = (assertionStore ? listSuperboxes(assertionStore.content) : [])
    .filter(({ label }) => /^(c2pa\.)?actions/.test(label))
    .flatMap((box) => decodeBox(box, actionListSchema) ?? [])
    .find(isAiAction);
  if (!aiAction) return [];

  const claimBox = boxes.find(({ label }) => label.startsWith('c2pa.claim'));
  const claim = decodeBox(claimBox, claimSchema);
  const claimGenerator = claim?.claim_generator_info ?? claim?.claim_generator ?? '';
  const application = getApplicationName(claimGenerator);
  return [{ generator: joinToolNames(aiAction.softwareAgent ?? '', application) }];
}

/**
 * Lists the manifests, oldest first, in which an action has an AI digital source type. An
 * ingredient's manifest counts, because the image then contains its pixels. No signature is checked.
 */
export function findC2paDeclarations(container: Container): AiDeclaration[] {
  const store = listEmbeddedSuperboxes(container).find(({ label }) => label === 'c2pa');
  if (!store) return [];
  const decodeBox = createBoxDecoder();
  return listSuperboxes(store.content).flatMap((manifest) =>
    findManifestDeclarations(manifest, decodeBox),
  );
}
