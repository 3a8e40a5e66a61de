from pathlib import Path
from random import Random

import pytest

from swaps.face_pool import FacePool

DRAW_COUNT = 2000


def test_a_source_with_nine_times_the_faces_is_drawn_three_times_as_often() -> None:
    pool = FacePool([Path("small/0.npz"), *(Path(f"large/{index}.npz") for index in range(9))])
    random = Random(0)

    sources = [pool.draw_path(random).parent.name for _ in range(DRAW_COUNT)]

    assert sources.count("large") / DRAW_COUNT == pytest.approx(0.75, abs=0.03)


def test_a_counterpart_has_the_nearest_size(tmp_path: Path) -> None:
    small_path, large_path, other_path = (tmp_path / name for name in ("small", "large", "other"))
    small_path.write_bytes(bytes(10))
    large_path.write_bytes(bytes(100))
    other_path.write_bytes(bytes(90))
    pool = FacePool([small_path, large_path])
    random = Random(0)

    paths = [pool.draw_path_of_similar_size(other_path, random) for _ in range(DRAW_COUNT)]

    assert paths.count(large_path) / DRAW_COUNT > 0.98
