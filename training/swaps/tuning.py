"""The tuning faces, in groups of real and fake faces from the same kind of picture."""

from dataclasses import dataclass
from pathlib import Path
from random import Random

import numpy as np
from numpy.typing import ArrayLike
from sklearn.metrics import roc_auc_score

from classifier.codecs import compress_jpeg
from swaps.face_cache import CachedFace, list_faces, read_face
from swaps.pairs import SYNTHETIC_METHODS, FaceView, SwapSynthesiser, create_view, select_collection

PUBLISHED_COLLECTIONS = ("openforensics", "dfdc")
SYNTHETIC_FACE_COUNT = 120
SYNTHETIC_JPEG_QUALITY = 90


@dataclass(frozen=True)
class TuningFace:
    group: str
    is_fake: bool
    face: CachedFace

    def create_view(self) -> FaceView:
        return create_view(self.face.pixels, self.face.landmarks)


def draw_tuning_faces(data_directory: Path) -> list[TuningFace]:
    """Return the published swaps, and synthetic swaps of the tuning split's real pictures."""
    real_paths = list_faces(data_directory, "tuning", "real")
    swapped_paths = list_faces(data_directory, "tuning", "swapped")
    faces = [
        TuningFace(collection, is_fake, read_face(path))
        for collection in PUBLISHED_COLLECTIONS
        for is_fake, paths in ((False, real_paths), (True, swapped_paths))
        for path in select_collection(paths, collection)
    ]
    random = Random(0)
    synthesiser = SwapSynthesiser(data_directory)
    paths = [path for path in real_paths if not path.parent.name.startswith(PUBLISHED_COLLECTIONS)]
    for method in SYNTHETIC_METHODS:
        for path in random.sample(paths, SYNTHETIC_FACE_COUNT):
            real = read_face(path)
            swapped = synthesiser.swap_face(real, method, random)
            for is_fake, face in ((False, real), (True, swapped)):
                pixels = compress_jpeg(face.pixels, SYNTHETIC_JPEG_QUALITY)
                faces.append(TuningFace(method, is_fake, CachedFace(pixels, face.landmarks)))
    return faces


def read_generated_tuning_faces(data_directory: Path) -> list[TuningFace]:
    """Return the faces of generated images and clips, and those of real ones."""
    roles_by_group = {
        "generated": ("real", "generated"),
        "generated-clip": ("real-clip", "generated-clip"),
    }
    return [
        TuningFace(group, role == fake_role, read_face(path))
        for group, (real_role, fake_role) in roles_by_group.items()
        for role in (real_role, fake_role)
        for path in list_faces(data_directory, "tuning", role)
        if not path.parent.name.startswith(PUBLISHED_COLLECTIONS)
    ]


def format_auc_by_group(faces: list[TuningFace], logits: ArrayLike) -> str:
    groups = np.array([face.group for face in faces])
    labels = np.array([face.is_fake for face in faces])
    return ", ".join(
        f"{group} {roc_auc_score(labels[groups == group], np.asarray(logits)[groups == group]):.3f}"
        for group in dict.fromkeys(groups)
    )
