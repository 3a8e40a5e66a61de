"""Export a checkpoint directory to ONNX, and check the graph against PyTorch."""

import argparse
from pathlib import Path

import numpy as np
import onnxruntime
import torch

from classifier.model import BRANCH_NAMES_BY_VIEW, Classifier, load_classifier
from classifier.preprocessing import CONTENT_SIDE, TILE_SIDE

INPUT_NAMES = list(BRANCH_NAMES_BY_VIEW)
OPSET_VERSION = 17
MAXIMUM_BYTE_COUNT = 10_000_000
LOGIT_TOLERANCE = 1e-3


def draw_inputs(crop_count: int, tile_count: int) -> tuple[torch.Tensor, ...]:
    """Return low-contrast RGBA noise in the shapes of INPUT_NAMES."""
    content_shape = (crop_count, CONTENT_SIDE, CONTENT_SIDE, 4)
    tiles_shape = (crop_count, tile_count, TILE_SIDE, TILE_SIDE, 4)
    shapes = (content_shape, tiles_shape, tiles_shape)
    return tuple(torch.randint(100, 140, shape, dtype=torch.uint8) for shape in shapes)


def export_classifier(classifier: Classifier, output_path: Path) -> None:
    torch.onnx.export(
        classifier,
        draw_inputs(crop_count=5, tile_count=9),
        output_path,
        input_names=INPUT_NAMES,
        output_names=["logit"],
        dynamic_axes={
            "content": {0: "N"},
            "tiles": {0: "N", 1: "T"},
            "scaled_tiles": {0: "N", 1: "T"},
            "logit": {0: "N"},
        },
        opset_version=OPSET_VERSION,
        dynamo=False,  # The dynamo exporter starts at opset 18.
    )


def verify_export(classifier: Classifier, model_path: Path) -> None:
    """Raise if the file is too large, or disagrees with `classifier` on other N and T."""
    byte_count = model_path.stat().st_size
    if byte_count > MAXIMUM_BYTE_COUNT:
        raise ValueError(f"{model_path} has {byte_count} bytes, over {MAXIMUM_BYTE_COUNT}")
    inputs = draw_inputs(crop_count=2, tile_count=4)
    session = onnxruntime.InferenceSession(model_path)
    feeds = {name: tensor.numpy() for name, tensor in zip(INPUT_NAMES, inputs, strict=True)}
    (actual,) = session.run(["logit"], feeds)
    expected = classifier(*inputs).detach().numpy()
    np.testing.assert_allclose(actual, expected, atol=LOGIT_TOLERANCE)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoint_directory", type=Path)
    parser.add_argument("output_path", type=Path)
    arguments = parser.parse_args()
    classifier = load_classifier(arguments.checkpoint_directory)
    export_classifier(classifier, arguments.output_path)
    verify_export(classifier, arguments.output_path)


if __name__ == "__main__":
    main()
