"""Run the app's two face graphs, as lib/detection/face/findFace.ts does."""

from pathlib import Path

import cv2
import numpy as np
import onnxruntime

from classifier.preprocessing import Pixels, resize_in_steps
from swaps.geometry import Points, Square, enclose_points

MODEL_DIRECTORY = Path(__file__).parents[2] / "assets/models"
DETECTION_SIDE = 384
MINIMUM_SCORE = 0.5
LANDMARK_CROP_TO_FACE_RATIO = 1.5


def open_session(model_path: Path) -> onnxruntime.InferenceSession:
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = 1
    return onnxruntime.InferenceSession(model_path, options)


def run_on_square(
    session: onnxruntime.InferenceSession, pixels: Pixels, square: Square
) -> Points | None:
    """Return the graph's points in the coordinates of `pixels`, or None for a low score."""
    scale = min(1, DETECTION_SIDE / max(pixels.shape))
    reduced = resize_in_steps(pixels, *(round(side * scale) for side in pixels.shape[1::-1]))
    inputs = {
        "pixels": cv2.cvtColor(reduced, cv2.COLOR_RGB2RGBA)[None],
        "transform": square.get_transform(pixels),
    }
    points, score = session.run(["points", "score"], inputs)
    if score[0] <= MINIMUM_SCORE:
        return None
    matrix = square.get_matrix()
    return np.asarray(points @ matrix[:, :2].T + matrix[:, 2], np.float32)


class FaceFinder:
    def __init__(self) -> None:
        self.detector = open_session(MODEL_DIRECTORY / "faceDetector.onnx")
        self.mesh = open_session(MODEL_DIRECTORY / "faceLandmarks.onnx")

    def locate_landmarks(self, pixels: Pixels, face: Square) -> Points | None:
        return run_on_square(self.mesh, pixels, face.scale_side(LANDMARK_CROP_TO_FACE_RATIO))

    def find_landmarks(self, pixels: Pixels) -> Points | None:
        """Return the 468 landmarks of the face with the highest detection score."""
        height, width = pixels.shape[:2]
        whole_image = Square(width / 2, height / 2, max(height, width))
        points = run_on_square(self.detector, pixels, whole_image)
        if points is None:
            return None
        return self.locate_landmarks(pixels, enclose_points(points[:2], points[2:]))
