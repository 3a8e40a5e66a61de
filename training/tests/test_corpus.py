from collections import defaultdict

import numpy as np
from PIL import Image

from corpus.duplicates import compute_hash, is_near_duplicate
from corpus.manifest import read_sources


def draw_image(seed: int) -> Image.Image:
    pixels = np.random.default_rng(seed).integers(256, size=(24, 24, 3), dtype=np.uint8)
    return Image.fromarray(pixels).resize((512, 512))


def test_resized_copy_is_a_near_duplicate() -> None:
    references = compute_hash(draw_image(0))[None]
    assert is_near_duplicate(compute_hash(draw_image(0).resize((300, 300))), references)


def test_different_image_is_not_a_near_duplicate() -> None:
    assert not is_near_duplicate(compute_hash(draw_image(1)), compute_hash(draw_image(0))[None])


def test_no_uploader_is_in_two_splits() -> None:
    splits_by_uploader = defaultdict(set)
    for source in read_sources():
        splits_by_uploader[source.repository.split("/")[0]].add(source.split)
    assert [name for name, splits in splits_by_uploader.items() if len(splits) > 1] == []
