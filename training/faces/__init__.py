"""Conversion of the MediaPipe face models to the ONNX graphs that the app bundles."""
