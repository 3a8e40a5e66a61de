"""Disk-backed shards of preprocessed samples.

A shard is `<name>.content.u8` (raw [n, 160, 160, 3]), `<name>.tiles.u8` (raw [n, K, 64, 64, 3])
and `<name>.json`. The JSON file is written last, so readers can run while shards are added.
"""

import json
from collections.abc import Iterable
from pathlib import Path
from typing import TypedDict

import numpy as np

from classifier.preprocessing import CONTENT_SIDE, TILE_SIDE, Pixels

TILE_COUNT = 9


class Sample(TypedDict):
    """A label row, plus the condition and the resulting size and encoding."""

    path: str
    label: str
    source: str
    generator: str
    content: str
    condition: str
    short_side: int
    stored_short_side: int
    codec: str
    quality: int


def write_shard(prefix: Path, records: Iterable[tuple[Sample, Pixels, Pixels]]) -> None:
    """Write (sample, content, tiles) records to the three files that start with `prefix`."""
    samples = []
    with (
        prefix.with_suffix(".content.u8").open("wb") as content_file,
        prefix.with_suffix(".tiles.u8").open("wb") as tiles_file,
    ):
        for sample, content, tiles in records:
            samples.append(sample)
            content_file.write(content.tobytes())
            tiles_file.write(tiles.tobytes())
    partial_path = prefix.with_suffix(".partial")
    partial_path.write_text(json.dumps({"tile_count": TILE_COUNT, "samples": samples}))
    partial_path.rename(prefix.with_suffix(".json"))


class SampleCache:
    """Random access to the complete shards in one directory."""

    def __init__(self, directory: Path) -> None:
        self.directory = directory
        self.samples: list[Sample] = []
        self._locations: list[tuple[Path, int]] = []
        self._index_paths: set[Path] = set()
        self.load_new_shards()

    def load_new_shards(self) -> bool:
        """Index the shards completed since the last call, and return whether there were any."""
        new_paths = sorted(set(self.directory.glob("*.json")) - self._index_paths)
        for path in new_paths:
            samples = json.loads(path.read_text())["samples"]
            self.samples += samples
            self._locations += [(path, row_index) for row_index in range(len(samples))]
        self._index_paths.update(new_paths)
        return bool(new_paths)

    def read_content(self, index: int) -> Pixels:
        return self._read_row(index, ".content.u8", (CONTENT_SIDE, CONTENT_SIDE, 3))

    def read_tiles(self, index: int) -> Pixels:
        return self._read_row(index, ".tiles.u8", (TILE_COUNT, TILE_SIDE, TILE_SIDE, 3))

    def _read_row(self, index: int, suffix: str, shape: tuple[int, ...]) -> Pixels:
        path, row_index = self._locations[index]
        size = int(np.prod(shape))
        row = np.fromfile(path.with_suffix(suffix), np.uint8, size, offset=row_index * size)
        return row.reshape(shape)
