name: askance-training
channels:
  - conda-forge
  - nodefaults
dependencies:
  - python=3.12
  - av=17
  - mypy
  - numpy=2
  - onnx=1.21
  - onnxruntime=1.24
  - pillow=12
  - py-opencv=4.13.*=headless*
  - pytest
  - python-flatbuffers
  - pytorch-cpu=2.10
  - ruff
  - scikit-learn
