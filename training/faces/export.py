"""Write faceDetector.onnx and faceLandmarks.onnx from MediaPipe's npm packages.

Both graphs take `pixels` (uint8 RGBA, 1 x height x width x 4) and `transform` (1 x 2 x 3), the
affine map from the model's square input to `pixels`, both in coordinates from -1 to 1. Cropping,
rotation, normalisation and box decoding run in the graph, because Hermes has no JIT.
"""

import argparse
import json
import re
from pathlib import Path

import numpy as np
import onnx
from onnx import TensorProto, helper

from faces.tflite import NHWC_TO_NCHW, GraphBuilder, TfliteTranslator

INPUT_SIDE_PX = 192
ANCHOR_GRID_SIDE = 48
LANDMARK_COUNT = 468
OPSET_VERSION = 20
IR_VERSION = 9


def add_input_crop(graph: GraphBuilder, padding_mode: str) -> str:
    """Return the name of the NCHW RGB crop that `transform` selects, with values from 0 to 1."""
    planes = graph.add_node("Transpose", ["pixels"], perm=NHWC_TO_NCHW)
    rgb = graph.add_node("Gather", [planes, graph.add_constant([0, 1, 2], np.int64)], axis=1)
    size = graph.add_constant([1, 3, INPUT_SIDE_PX, INPUT_SIDE_PX], np.int64)
    grid = graph.add_node("AffineGrid", ["transform", size])
    image = graph.add_node("Cast", [rgb], to=TensorProto.FLOAT)
    crop = graph.add_node("GridSample", [image, grid], padding_mode=padding_mode)
    return graph.add_node("Div", [crop, graph.add_constant(255)])


def add_reshape(graph: GraphBuilder, source: str, shape: list[int]) -> str:
    """Return the name of source with the given shape."""
    return graph.add_node("Reshape", [source, graph.add_constant(shape, np.int64)])


def add_signed_scale(graph: GraphBuilder, source: str, maximum: int, output: str | None) -> str:
    """Map values from the range 0 to maximum onto the range -1 to 1."""
    scaled = graph.add_node("Mul", [source, graph.add_constant(2 / maximum)])
    return graph.add_node("Sub", [scaled, graph.add_constant(1)], output)


def create_model(graph: GraphBuilder, name: str, point_count: int) -> onnx.ModelProto:
    """Return a checked model with the outputs `points` (x, y from -1 to 1) and `score`."""
    inputs = [
        helper.make_tensor_value_info("pixels", TensorProto.UINT8, [1, "height", "width", 4]),
        helper.make_tensor_value_info("transform", TensorProto.FLOAT, [1, 2, 3]),
    ]
    outputs = [
        helper.make_tensor_value_info("points", TensorProto.FLOAT, [point_count, 2]),
        helper.make_tensor_value_info("score", TensorProto.FLOAT, [1]),
    ]
    model = helper.make_model(
        helper.make_graph(graph.nodes, name, inputs, outputs, graph.initializers),
        opset_imports=[helper.make_opsetid("", OPSET_VERSION)],
        ir_version=IR_VERSION,
    )
    onnx.checker.check_model(model, full_check=True)
    return model


def build_detector(tflite_data: bytes) -> onnx.ModelProto:
    """Return the detector. Its points are the best box's two corners, then the two eyes."""
    graph = GraphBuilder()
    image = add_signed_scale(graph, add_input_crop(graph, "zeros"), 1, None)
    boxes, logits = TfliteTranslator(tflite_data, graph).translate_model(image)

    logits = add_reshape(graph, logits, [-1])
    best_index = graph.add_node("ArgMax", [logits], axis=0)
    graph.add_node("Sigmoid", [graph.add_node("Gather", [logits, best_index])], "score")

    # A box has 8 rows of (x, y): centre offset, size and 6 keypoint offsets, eyes first.
    box = add_reshape(graph, graph.add_node("Gather", [boxes, best_index], axis=1), [8, 2])
    box_to_points = np.zeros((4, 8))
    box_to_points[:2, :2] = [[1, -0.5], [1, 0.5]]
    box_to_points[2:, 2:4] = np.eye(2)
    offsets = graph.add_node("MatMul", [graph.add_constant(box_to_points), box])
    centres = (np.arange(ANCHOR_GRID_SIDE) + 0.5) * INPUT_SIDE_PX / ANCHOR_GRID_SIDE
    anchors = graph.add_constant(np.stack(np.meshgrid(centres, centres), axis=-1).reshape(-1, 2))
    points = graph.add_node("Add", [offsets, graph.add_node("Gather", [anchors, best_index])])
    add_signed_scale(graph, points, INPUT_SIDE_PX, "points")
    return create_model(graph, "faceDetector", len(box_to_points))


def build_landmarks(tflite_data: bytes) -> onnx.ModelProto:
    """Return the landmark model. Its score is the probability that the crop shows a face."""
    graph = GraphBuilder()
    image = add_input_crop(graph, "border")
    landmarks, logit = TfliteTranslator(tflite_data, graph).translate_model(image)

    graph.add_node("Sigmoid", [add_reshape(graph, logit, [1])], "score")
    landmarks = add_reshape(graph, landmarks, [LANDMARK_COUNT, 3])
    points = graph.add_node("Gather", [landmarks, graph.add_constant([0, 1], np.int64)], axis=1)
    add_signed_scale(graph, points, INPUT_SIDE_PX, "points")
    return create_model(graph, "faceLandmarks", LANDMARK_COUNT)


def extract_packed_asset(package_directory: Path, file_name: str) -> bytes:
    """Return one file from the Emscripten archive, using the offsets in the loader's manifest."""
    loader_path = package_directory / "face_mesh_solution_packed_assets_loader.js"
    manifest = re.search(r"loadPackage\((\{.*\})\);", loader_path.read_text())
    if manifest is None:
        raise ValueError(f"{loader_path} has no loadPackage manifest")
    entries = {Path(entry["filename"]).name: entry for entry in json.loads(manifest[1])["files"]}
    archive = (package_directory / "face_mesh_solution_packed_assets.data").read_bytes()
    return archive[entries[file_name]["start"] : entries[file_name]["end"]]


def main() -> None:
    """Convert both models."""
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("detection_directory", type=Path, help="unpacked @mediapipe/face_detection")
    parser.add_argument("mesh_directory", type=Path, help="unpacked @mediapipe/face_mesh")
    parser.add_argument("output_directory", type=Path)
    arguments = parser.parse_args()

    detector_path = arguments.detection_directory / "face_detection_full_range.tflite"
    for model in (
        build_detector(detector_path.read_bytes()),
        build_landmarks(extract_packed_asset(arguments.mesh_directory, "face_landmark.tflite")),
    ):
        onnx.save(model, arguments.output_directory / f"{model.graph.name}.onnx")


if __name__ == "__main__":
    main()
