// Metro cannot bundle onnxruntime-web, so the preview serves its files from public/ort/.
const fs = require('node:fs');
const path = require('node:path');

const FILE_NAMES = ['ort.wasm.min.js', 'ort-wasm-simd-threaded.mjs', 'ort-wasm-simd-threaded.wasm'];
const sourceDirectory = path.dirname(require.resolve('onnxruntime-web'));
const outputDirectory = path.join(__dirname, 'public', 'ort');

fs.mkdirSync(outputDirectory, { recursive: true });
for (const name of FILE_NAMES) {
  fs.copyFileSync(path.join(sourceDirectory, name), path.join(outputDirectory, name));
}
