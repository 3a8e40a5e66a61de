"""Find perceptual near-duplicates with a 256-bit DCT hash."""

from itertools import islice
from pathlib import Path

import av
import cv2
import numpy as np
from numpy.typing import NDArray
from PIL import Image

HASH_WORD_COUNT = 4
MAXIMUM_HAMMING_DISTANCE = 40
# Not the first frame, which is black in many unrelated clips.
HASHED_FRAME_INDEX = 10


def compute_hash(image: Image.Image) -> NDArray[np.uint64]:
    """Return one bit per low-frequency DCT coefficient: whether it exceeds the median."""
    image.draft("L", (64, 64))
    thumbnail = image.convert("L").resize((64, 64), Image.Resampling.BOX, reducing_gap=3)
    coefficients = cv2.dct(np.asarray(thumbnail, np.float32))[:16, :16]
    return np.packbits(coefficients > np.median(coefficients)).view(np.uint64)


def compute_image_hash(path: Path) -> NDArray[np.uint64] | None:
    """Return the hash of the image at `path`, or None when it cannot be decoded."""
    try:
        with Image.open(path) as image:
            return compute_hash(image)
    except (OSError, SyntaxError, ValueError):
        return None


def compute_clip_hash(path: Path) -> NDArray[np.uint64] | None:
    """Return the hash of frame HASHED_FRAME_INDEX, or None when the clip has no such frame."""
    try:
        with av.open(path) as container:
            frame = next(islice(container.decode(video=0), HASHED_FRAME_INDEX, None))
            return compute_hash(Image.fromarray(frame.to_ndarray(format="rgb24")))
    except (av.FFmpegError, IndexError, StopIteration):
        return None


def is_near_duplicate(image_hash: NDArray[np.uint64], references: NDArray[np.uint64]) -> bool:
    """Return whether any row of `references` is within MAXIMUM_HAMMING_DISTANCE."""
    distances = np.bitwise_count(references ^ image_hash).sum(axis=1)
    return bool((distances <= MAXIMUM_HAMMING_DISTANCE).any())
