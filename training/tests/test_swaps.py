from random import Random

import numpy as np
import pytest
import torch

from classifier.preprocessing import read_pixels
from swaps import blending
from swaps.face_cache import CachedFace, cut_face
from swaps.face_finder import FaceFinder
from swaps.geometry import Square, cut_square, get_face_square, get_view_bounds
from swaps.model import GENERATED_LOGIT_SCALE, FaceClassifier
from swaps.pairs import degrade_face
from swaps.parity_fixture import PORTRAIT_PATH
from swaps.splits import get_role, is_held_out_clip


@pytest.fixture(scope="module")
def face() -> CachedFace:
    portrait = cut_face(FaceFinder(), read_pixels(PORTRAIT_PATH))
    assert portrait is not None
    return portrait


def test_cut_square_reproduces_an_upright_square_at_its_own_size() -> None:
    pixels = np.random.default_rng(0).integers(0, 256, (40, 60, 3), np.uint8)

    square = cut_square(pixels, Square(x=30, y=20, side=16), 16)

    np.testing.assert_array_equal(square, pixels[12:28, 22:38])


def test_view_bounds_shift_inside_the_picture() -> None:
    pixels = np.zeros((200, 300, 3), np.uint8)

    assert get_view_bounds(Square(x=280, y=30, side=100), pixels) == (140, 0, 160)


@pytest.mark.parametrize("seed", range(4))
def test_a_synthetic_swap_changes_the_face_and_keeps_the_corners(
    face: CachedFace, seed: int
) -> None:
    square = get_face_square(face.landmarks)
    donor = CachedFace(face.pixels[:, ::-1].copy(), face.landmarks)
    random = Random(seed)

    for swapped in (
        blending.blend_with_self(face, random),
        blending.imitate_one_shot_swap(face, donor, random),
        blending.imitate_restored_swap(face, donor, random),
    ):
        difference = np.abs(swapped.astype(int) - face.pixels).astype(np.uint8)
        assert cut_square(difference, square.scale_side(0.5), 32).mean() > 1
        assert difference[[0, 0, -1, -1], [0, -1, 0, -1]].max() <= 1


@pytest.mark.parametrize("seed", range(4))
def test_one_seed_gives_one_degradation(face: CachedFace, seed: int) -> None:
    first, second = degrade_face(face, seed), degrade_face(face, seed)

    np.testing.assert_array_equal(first.pixels, second.pixels)
    assert first.face == second.face


def test_both_swaps_of_a_target_are_held_out_with_its_real_clip() -> None:
    rows = [
        {"label": "real", "path": "0a1b2c3d-C0041.mp4"},
        {"label": "ai", "path": "0a1b2c3d-DFL1023.mp4"},
        {"label": "ai", "path": "0a1b2c3d-DFL2023.mp4"},
        {"label": "real", "path": "0a1b2c3d-C0097.mp4"},
        {"label": "ai", "path": "0a1b2c3d-DFL1025.mp4"},
    ]

    assert [is_held_out_clip(row) for row in rows] == [True, True, True, False, False]


@pytest.mark.parametrize(
    ("source", "label", "path", "expected_role"),
    [
        ("portraits", "real", "a.jpg", "real"),
        ("portraits", "ai", "a.png", "generated"),
        ("interviews", "real", "a.webm", "real-clip"),
        ("avatars", "ai", "a.mp4", "generated-clip"),
        ("safl-celebdf-real-video", "real", "a.mp4", "real"),
        ("safl-deepfacelab-video", "ai", "a.mp4", "swapped"),
        ("tpdne-strong-foundation", "ai", "a.jpg", "donor"),
    ],
)
def test_a_role_follows_the_source_the_label_and_the_medium(
    source: str, label: str, path: str, expected_role: str
) -> None:
    assert get_role({"source": source, "label": label, "path": path}) == expected_role


@pytest.mark.parametrize(("swap_odds", "generated_odds"), [(4, 0.01), (0.01, 4), (0.1, 0.2)])
def test_the_odds_of_a_swap_and_of_a_generated_face_add(
    swap_odds: float, generated_odds: float
) -> None:
    classifier = FaceClassifier().eval()
    # A new head has zero weights, so its bias is the logit.
    torch.nn.init.constant_(classifier.swap.head.bias, np.log(swap_odds))
    torch.nn.init.constant_(
        classifier.generated.head.bias, np.log(generated_odds) / GENERATED_LOGIT_SCALE
    )

    logit = classifier(torch.zeros(1, 32, 32, 3))

    assert logit.exp().item() == pytest.approx(swap_odds + generated_odds, rel=1e-5)
