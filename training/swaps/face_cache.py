"""Store each face's view and landmarks in `<data>/swaps/<split>/<role>/<source>/`."""

import argparse
from collections.abc import Iterator
from dataclasses import dataclass
from functools import partial
from itertools import batched, islice
from multiprocessing import Pool
from pathlib import Path

import av
import cv2
import numpy as np

from classifier.preprocessing import Pixels, read_pixels, resize_in_steps
from corpus.labels import LabelRow
from swaps.face_finder import FaceFinder
from swaps.geometry import (
    MINIMUM_FACE_SIDE,
    Points,
    get_face_square,
    get_view_bounds,
)
from swaps.splits import get_role, is_clip, select_rows

MAXIMUM_CACHED_SIDE = 384
FRAME_INTERVAL = 16
FRAME_COUNTS = {"train": 10, "tuning": 3}
FILES_PER_TASK = 100


@dataclass(frozen=True)
class CachedFace:
    """`pixels` is the square of the app's face view, never enlarged."""

    pixels: Pixels
    landmarks: Points


def read_face(path: Path) -> CachedFace:
    with np.load(path) as arrays:
        return CachedFace(arrays["pixels"], arrays["landmarks"])


def list_faces(data_directory: Path, split: str, role: str) -> list[Path]:
    """`role` is a result of `get_role`. A path's parent directory names its source."""
    return sorted((data_directory / "swaps" / split / role).glob("*/*.npz"))


def read_frames(path: Path, frame_count: int) -> Iterator[Pixels]:
    """Yield an image, or up to `frame_count` frames of a clip."""
    if not is_clip(path):
        yield read_pixels(path)
        return
    with av.open(path) as container:
        frames = container.decode(video=0)
        for frame in islice(frames, 0, frame_count * FRAME_INTERVAL, FRAME_INTERVAL):
            yield np.asarray(frame.to_ndarray(format="rgb24"), np.uint8)


def cut_face(finder: FaceFinder, pixels: Pixels) -> CachedFace | None:
    landmarks = finder.find_landmarks(pixels)
    if landmarks is None or get_face_square(landmarks).side < MINIMUM_FACE_SIDE:
        return None
    left, top, side = get_view_bounds(get_face_square(landmarks), pixels)
    cached_side = min(side, MAXIMUM_CACHED_SIDE)
    view = resize_in_steps(pixels[top : top + side, left : left + side], cached_side, cached_side)
    # A blending mask needs closer landmarks than the reduced whole picture gives.
    estimate = (landmarks - np.array([left, top], np.float32)) * np.float32(cached_side / side)
    refined = finder.locate_landmarks(view, get_face_square(estimate))
    return None if refined is None else CachedFace(view, refined)


def cache_faces(data_directory: Path, split: str, rows: tuple[LabelRow, ...]) -> None:
    """Store the faces of `rows`. A clip is read up to its first frame without a face."""
    cv2.setNumThreads(1)
    finder = FaceFinder()
    for row in rows:
        path = data_directory / "labels" / row["path"]
        directory = data_directory / "swaps" / split / get_role(row) / row["source"]
        if (directory / f"{path.stem}.0.npz").exists():
            continue
        faces = (cut_face(finder, pixels) for pixels in read_frames(path, FRAME_COUNTS[split]))
        for frame_index, face in enumerate(faces):
            if face is None:
                break
            directory.mkdir(parents=True, exist_ok=True)
            face_path = directory / f"{path.stem}.{frame_index}.npz"
            np.savez(face_path, pixels=face.pixels, landmarks=face.landmarks)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    data_directory: Path = parser.parse_args().data_directory
    rows = select_rows(data_directory / "labels")
    with Pool() as pool:
        for split in FRAME_COUNTS:
            batches = batched(rows[split], FILES_PER_TASK)
            pool.map(partial(cache_faces, data_directory, split), batches, chunksize=1)
            print(f"{split}: read {len(rows[split])} files", flush=True)


if __name__ == "__main__":
    main()
