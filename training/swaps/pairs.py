"""Draw a real and a fake face view that went through the same degradation."""

from dataclasses import dataclass
from pathlib import Path
from random import Random
from typing import cast

import cv2
import numpy as np

from classifier.codecs import compress_h264, compress_jpeg, compress_webp
from classifier.degradation import retouch_crop
from classifier.preprocessing import Pixels, resize_in_steps
from swaps import blending
from swaps.face_cache import CachedFace, list_faces, read_face
from swaps.face_pool import FacePool
from swaps.geometry import (
    INPUT_SIDE,
    INPUT_TO_FACE_RATIO,
    VIEW_SIDE,
    Points,
    Square,
    cut_square,
    get_face_square,
)
from swaps.splits import ALIGNED_REAL_SOURCES

# For each task, the probability of each way of obtaining a fake face.
METHOD_PROBABILITIES = {
    "swap": {
        "self-blended": 0.16,
        "one-shot": 0.3,
        "restored": 0.14,
        "stylegan": 0.08,
        "openforensics": 0.25,
        "safl": 0.07,
    },
    "generated": {"generated": 0.55, "generated-clip": 0.4, "stylegan": 0.05},
}
SYNTHETIC_METHODS = ("self-blended", "one-shot", "restored")
SKIN_SMOOTHING_PROBABILITY = 0.08
DONOR_CANDIDATE_COUNT = 25
MINIMUM_DEGRADED_SIDE = 110


@dataclass(frozen=True)
class FaceView:
    """The app's face view: `pixels` has VIEW_SIDE, and `face` is in its coordinates."""

    pixels: Pixels
    face: Square

    def align_face(self) -> Pixels:
        """Return a face network's input."""
        return cut_square(self.pixels, self.face.scale_side(INPUT_TO_FACE_RATIO), INPUT_SIDE)


def create_view(pixels: Pixels, landmarks: Points) -> FaceView:
    face = get_face_square(landmarks * np.float32(VIEW_SIDE / len(pixels)))
    return FaceView(resize_in_steps(pixels, VIEW_SIDE, VIEW_SIDE), face)


def compress_randomly(pixels: Pixels, random: Random) -> Pixels:
    draw = random.random()
    if draw < 0.55:
        return compress_jpeg(pixels, round(random.triangular(50, 98, 85)))
    if draw < 0.61:
        return compress_webp(pixels, random.randint(65, 92))
    if draw < 0.72:
        return compress_h264(pixels, random.randint(20, 32))
    return pixels


def degrade_face(face: CachedFace, seed: int) -> FaceView:
    """Recolour, reduce, retouch and compress. The label is not an input."""
    random = Random(seed)
    pixels = blending.shift_colours(face.pixels, random.choice([0, 0.1, 0.2]), random)
    if random.random() < 0.35:
        side = max(MINIMUM_DEGRADED_SIDE, round(len(pixels) * random.uniform(0.45, 0.95)))
        interpolation = random.choice([cv2.INTER_AREA, cv2.INTER_CUBIC, cv2.INTER_LINEAR])
        pixels = blending.resize_square(pixels, side, interpolation)
    if random.random() < 0.06:
        noise = np.random.default_rng(seed).standard_normal((*pixels.shape[:2], 1), np.float32)
        pixels = cast(Pixels, (pixels + noise * random.uniform(1, 5)).clip(0, 255).astype(np.uint8))
    pixels = compress_randomly(retouch_crop(pixels, random), random)
    view = create_view(pixels, face.landmarks * np.float32(len(pixels) / len(face.pixels)))
    # The app's landmarks come from a reduced picture, so they are less exact than the cache's.
    square = view.face
    x, y, face_side = (
        value + square.side * random.gauss(0, 0.025) for value in (square.x, square.y, square.side)
    )
    return FaceView(view.pixels, Square(x, y, face_side, square.angle + random.gauss(0, 0.04)))


def normalise_pose(landmarks: Points) -> Points:
    matrix = get_face_square(landmarks).get_matrix()
    return cast(Points, ((landmarks - matrix[:, 2]) @ np.linalg.inv(matrix[:, :2]).T)[::6].ravel())


class SwapSynthesiser:
    def __init__(self, data_directory: Path) -> None:
        self.donor_paths = list_faces(data_directory, "train", "donor")
        self.donor_poses = np.array(
            [normalise_pose(read_face(path).landmarks) for path in self.donor_paths]
        )

    def draw_donor(self, face: CachedFace, random: Random) -> CachedFace:
        distances = np.square(self.donor_poses - normalise_pose(face.landmarks)).sum(axis=1)
        nearest_indices = distances.argsort()[:DONOR_CANDIDATE_COUNT].tolist()
        return read_face(self.donor_paths[random.choice(nearest_indices)])

    def swap_face(self, face: CachedFace, method: str, random: Random) -> CachedFace:
        """`method` is one of SYNTHETIC_METHODS."""
        if method == "self-blended":
            pixels = blending.blend_with_self(face, random)
        elif method == "one-shot":
            pixels = blending.imitate_one_shot_swap(face, self.draw_donor(face, random), random)
        else:
            pixels = blending.imitate_restored_swap(face, self.draw_donor(face, random), random)
        return CachedFace(pixels, face.landmarks)


def select_collection(paths: list[Path], collection: str | tuple[str, ...]) -> list[Path]:
    return [path for path in paths if path.parent.name.startswith(collection)]


class PairSampler:
    """Draws training pairs. A face that is not synthesised gets a real one of the same kind."""

    def __init__(self, data_directory: Path, task: str, seed: int) -> None:
        self.probabilities = METHOD_PROBABILITIES[task]
        self.random = Random(seed)
        self.synthesiser = SwapSynthesiser(data_directory)
        real, real_clip, swapped, generated, generated_clip = (
            list_faces(data_directory, "train", role)
            for role in ("real", "real-clip", "swapped", "generated", "generated-clip")
        )
        real_safl = select_collection(real, "safl")
        self.real_faces = FacePool(real + real_clip)
        paths_by_method = {
            "stylegan": (
                select_collection(real, ALIGNED_REAL_SOURCES),
                self.synthesiser.donor_paths,
            ),
            "openforensics": [
                select_collection(paths, "openforensics") for paths in (real, swapped)
            ],
            "safl": (real_safl, select_collection(swapped, "safl")),
            "generated": (real, generated),
            "generated-clip": (real_clip + real_safl, generated_clip),
        }
        self.pools = {
            method: [FacePool(paths) for paths in pair] for method, pair in paths_by_method.items()
        }

    def draw_pair(self) -> tuple[FaceView, FaceView]:
        """Return a real view and a swapped or generated view."""
        random = self.random
        (method,) = random.choices(list(self.probabilities), list(self.probabilities.values()))
        if method in SYNTHETIC_METHODS:
            real = read_face(self.real_faces.draw_path(random))
            if random.random() < SKIN_SMOOTHING_PROBABILITY:
                real = blending.smooth_skin(real, random)
            fake = self.synthesiser.swap_face(real, method, random)
        else:
            real_pool, fake_pool = self.pools[method]
            fake_path = fake_pool.draw_path(random)
            real = read_face(real_pool.draw_path_of_similar_size(fake_path, random))
            fake = read_face(fake_path)
        seed = random.getrandbits(32)
        return degrade_face(real, seed), degrade_face(fake, seed)
