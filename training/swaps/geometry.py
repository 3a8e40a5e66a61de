"""The face view and the aligned crop. lib/detection/swap/faceView.ts must match this module."""

from dataclasses import dataclass
from typing import cast

import cv2
import numpy as np
from numpy.typing import NDArray

from classifier.preprocessing import Pixels

type Points = NDArray[np.float32]

MINIMUM_FACE_SIDE = 48
VIEW_SIDE = 320
VIEW_TO_FACE_RATIO = 1.6
INPUT_SIDE = 192
INPUT_TO_FACE_RATIO = 1.3
OUTER_EYE_CORNERS = [33, 263]


@dataclass(frozen=True)
class Square:
    """A square rotated clockwise by `angle` radians about (`x`, `y`)."""

    x: float
    y: float
    side: float
    angle: float = 0

    def scale_side(self, factor: float) -> "Square":
        return Square(self.x, self.y, self.side * factor, self.angle)

    def get_matrix(self) -> Points:
        """Return the affine map from the square's coordinates (-1 to 1) to pixel coordinates."""
        cosine, sine = np.cos(self.angle) * self.side / 2, np.sin(self.angle) * self.side / 2
        return np.array([[cosine, -sine, self.x], [sine, cosine, self.y]], np.float32)

    def get_transform(self, pixels: Pixels) -> Points:
        """Return the graphs' `transform` input, which maps to -1 to 1 across `pixels`."""
        transform = self.get_matrix() * 2 / np.array([[pixels.shape[1]], [pixels.shape[0]]])
        return np.asarray((transform - [0, 0, 1])[None], np.float32)


def enclose_points(points: Points, eyes: Points) -> Square:
    """Return the square on the longer side of the bounding box, rotated to the two `eyes`."""
    minimum, maximum = points.min(axis=0), points.max(axis=0)
    x, y = (minimum + maximum) / 2
    eye_offset = eyes[1] - eyes[0]
    angle = np.arctan2(eye_offset[1], eye_offset[0])
    return Square(float(x), float(y), float(max(maximum - minimum)), float(angle))


def get_face_square(landmarks: Points) -> Square:
    return enclose_points(landmarks, landmarks[OUTER_EYE_CORNERS])


def get_view_bounds(face: Square, pixels: Pixels) -> tuple[int, int, int]:
    """Return the left, top and side of the upright square around `face`, inside `pixels`."""
    height, width = pixels.shape[:2]
    side = min(round(VIEW_TO_FACE_RATIO * face.side), height, width)
    left = min(max(round(face.x - side / 2), 0), width - side)
    top = min(max(round(face.y - side / 2), 0), height - side)
    return left, top, side


def cut_square(pixels: Pixels, square: Square, side: int) -> Pixels:
    """Sample `square` at `side` px, as ONNX's GridSample does with border padding."""
    matrix = square.get_matrix()
    linear = matrix[:, :2] * 2 / side
    origin = matrix @ [1 / side - 1, 1 / side - 1, 1] - 0.5
    flags = cv2.INTER_LINEAR | cv2.WARP_INVERSE_MAP
    inverse_map = np.column_stack([linear, origin])
    return cast(
        Pixels, cv2.warpAffine(pixels, inverse_map, (side, side), None, flags, cv2.BORDER_REPLICATE)
    )
