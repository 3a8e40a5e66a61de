"""Export the face classifier to ONNX, check the graph and print its tuning figures."""

import argparse
from pathlib import Path

import cv2
import numpy as np
import onnxruntime
import torch

from swaps.face_finder import open_session
from swaps.geometry import INPUT_TO_FACE_RATIO, VIEW_SIDE
from swaps.model import AligningFaceClassifier, FaceClassifier, load_face_classifier
from swaps.pairs import FaceView
from swaps.tuning import draw_tuning_faces, format_auc_by_group, read_generated_tuning_faces

OPSET_VERSION = 17
MAXIMUM_BYTE_COUNT = 5_000_000
# OpenCV and ONNX Runtime interpolate some pixels one grey level apart.
LOGIT_TOLERANCE = 0.2
VERIFIED_FACE_COUNT = 8


def export_classifier(classifier: FaceClassifier, output_path: Path) -> None:
    torch.onnx.export(
        AligningFaceClassifier(classifier).eval(),
        (torch.zeros(1, VIEW_SIDE, VIEW_SIDE, 4, dtype=torch.uint8), torch.eye(2, 3)[None]),
        output_path,
        input_names=["pixels", "transform"],
        output_names=["logit"],
        opset_version=OPSET_VERSION,
        dynamo=False,  # The dynamo exporter starts at opset 18.
    )
    byte_count = output_path.stat().st_size
    if byte_count > MAXIMUM_BYTE_COUNT:
        raise ValueError(f"{output_path} has {byte_count} bytes, over {MAXIMUM_BYTE_COUNT}")


def run_graph(session: onnxruntime.InferenceSession, view: FaceView) -> float:
    inputs = {
        "pixels": cv2.cvtColor(view.pixels, cv2.COLOR_RGB2RGBA)[None],
        "transform": view.face.scale_side(INPUT_TO_FACE_RATIO).get_transform(view.pixels),
    }
    return float(session.run(["logit"], inputs)[0][0])


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument("checkpoint_directory", type=Path)
    parser.add_argument("output_path", type=Path, help="assets/models/faceClassifier.onnx")
    arguments = parser.parse_args()
    classifier = load_face_classifier(arguments.checkpoint_directory)
    export_classifier(classifier, arguments.output_path)

    faces = draw_tuning_faces(arguments.data_directory)
    faces += read_generated_tuning_faces(arguments.data_directory)
    session = open_session(arguments.output_path)
    logits = [run_graph(session, face.create_view()) for face in faces]
    print(f"tuning AUC per face: {format_auc_by_group(faces, logits)}")
    aligned = [face.create_view().align_face() for face in faces[:VERIFIED_FACE_COUNT]]
    expected = classifier(torch.from_numpy(np.array(aligned))).detach().numpy()
    np.testing.assert_allclose(logits[:VERIFIED_FACE_COUNT], expected, atol=LOGIT_TOLERANCE)


if __name__ == "__main__":
    main()
