from pathlib import Path
from random import Random

import numpy as np
import pytest
from PIL import Image

from classifier.codecs import LOSSLESS, Encoding, read_encoding
from classifier.degradation import draw_crop


@pytest.mark.parametrize(
    ("condition", "expected_short_side"), [("original", 800), ("social", 512), ("screen", 720)]
)
def test_condition_sets_the_short_side(condition: str, expected_short_side: int) -> None:
    crop = draw_crop(np.zeros((800, 1200, 3), np.uint8), LOSSLESS, condition, Random(0), jitter=0)
    assert crop.short_side == expected_short_side


def test_jpeg_quality_is_read_from_the_file(tmp_path: Path) -> None:
    Image.new("RGB", (8, 8)).save(tmp_path / "image.jpg", quality=75)
    assert read_encoding(tmp_path / "image.jpg") == Encoding("jpeg", 75)
