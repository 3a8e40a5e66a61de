import { buildPreview } from './buildPreview';

/** Exports the preview, unless PREVIEW_DIRECTORY names an existing export. */
export default async function preparePreview(): Promise<void> {
  process.env.PREVIEW_DIRECTORY ??= await buildPreview();
}
