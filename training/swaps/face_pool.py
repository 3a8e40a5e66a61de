"""Draw cached faces so that neither their source nor their resolution reveals the label."""

from collections import Counter
from itertools import accumulate
from pathlib import Path
from random import Random

SIZE_CANDIDATE_COUNT = 8


class FacePool:
    """A source's probability is proportional to the square root of its face count."""

    def __init__(self, paths: list[Path]) -> None:
        self.paths = paths
        face_counts = Counter(path.parent for path in paths)
        self.cumulative_weights = list(accumulate(face_counts[p.parent] ** -0.5 for p in paths))

    def draw_path(self, random: Random) -> Path:
        return random.choices(self.paths, cum_weights=self.cumulative_weights)[0]

    def draw_path_of_similar_size(self, other_path: Path, random: Random) -> Path:
        """Compares byte counts, which follow the resolution since the cache is not compressed."""
        byte_count = other_path.stat().st_size
        candidates = [self.draw_path(random) for _ in range(SIZE_CANDIDATE_COUNT)]
        return min(candidates, key=lambda path: abs(path.stat().st_size - byte_count))
