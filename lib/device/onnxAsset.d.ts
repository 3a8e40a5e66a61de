/** Metro resolves a model file to the id of a bundled asset. */
declare module '*.onnx' {
  const assetId: number;
  export default assetId;
}
