"""Disk-backed shards of preprocessed samples.

A shard is one raw `<name>.<view>.u8` file per entry of VIEW_SHAPES, and `<name>.json`. The JSON
file is written last, so readers can run while shards are added.
"""

import json
from collections.abc import Iterable
from contextlib import ExitStack
from pathlib import Path
from typing import TypedDict

import numpy as np

from classifier.preprocessing import CONTENT_SIDE, TILE_SIDE, Pixels

TILE_COUNT = 6
VIEW_SHAPES = {
    "content": (CONTENT_SIDE, CONTENT_SIDE, 3),
    "tiles": (TILE_COUNT, TILE_SIDE, TILE_SIDE, 3),
    "scaled_tiles": (TILE_COUNT, TILE_SIDE, TILE_SIDE, 3),
}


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


def write_shard(prefix: Path, records: Iterable[tuple[Sample, dict[str, Pixels]]]) -> None:
    """Write (sample, pixels by view name) records to the files that start with `prefix`."""
    samples = []
    with ExitStack() as stack:
        files = {
            name: stack.enter_context(prefix.with_suffix(f".{name}.u8").open("wb"))
            for name in VIEW_SHAPES
        }
        for sample, views in records:
            samples.append(sample)
            for name, file in files.items():
                file.write(views[name].tobytes())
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

    def load_new_shards(self) -> None:
        """Index the shards completed since the last call."""
        new_paths = sorted(set(self.directory.glob("*.json")) - self._index_paths)
        for path in new_paths:
            samples = json.loads(path.read_text())["samples"]
            self.samples += samples
            self._locations += [(path, row_index) for row_index in range(len(samples))]
        self._index_paths.update(new_paths)

    def read_view(self, view_name: str, index: int) -> Pixels:
        index_path, row_index = self._locations[index]
        shape = VIEW_SHAPES[view_name]
        size = int(np.prod(shape))
        path = index_path.with_suffix(f".{view_name}.u8")
        return np.fromfile(path, np.uint8, size, offset=row_index * size).reshape(shape)
