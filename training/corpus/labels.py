"""Write `<data>/labels/<split>.csv` and `<split>-clips.csv`, without cross-split duplicates."""

import argparse
import csv
from multiprocessing import Pool
from pathlib import Path

import numpy as np

from corpus.duplicates import (
    HASH_WORD_COUNT,
    compute_clip_hash,
    compute_image_hash,
    is_near_duplicate,
)
from corpus.manifest import SPLITS, read_sources

COLUMNS = ("path", "label", "source", "generator", "content")
HASH_FUNCTIONS = {"image": compute_image_hash, "video": compute_clip_hash}
CSV_SUFFIXES = {"image": ".csv", "video": "-clips.csv"}
type LabelRow = dict[str, str]


def list_rows(data_directory: Path, split: str, media: str) -> list[LabelRow]:
    """Return one row per extracted file; `path` is relative to the labels directory."""
    return [
        {
            "path": f"../files/{source.id}/{path.name}",
            "label": source.label,
            "source": source.id,
            "generator": source.generator,
            "content": source.content,
        }
        for source in read_sources()
        if (source.split, source.media) == (split, media)
        for path in sorted((data_directory / "files" / source.id).iterdir())
    ]


def read_rows(csv_path: Path) -> list[LabelRow]:
    with csv_path.open(newline="") as file:
        return list(csv.DictReader(file))


def write_rows(csv_path: Path, rows: list[LabelRow]) -> None:
    with csv_path.open("w", newline="") as file:
        writer = csv.DictWriter(file, COLUMNS, lineterminator="\n")
        writer.writeheader()
        writer.writerows(rows)


def write_splits(data_directory: Path, media: str) -> None:
    """Write each split's CSV. Of two duplicates, validation keeps its copy first, then tuning."""
    labels_directory = data_directory / "labels"
    labels_directory.mkdir(exist_ok=True)
    held_out_hashes = np.empty((0, HASH_WORD_COUNT), np.uint64)
    with Pool() as pool:
        for split in reversed(SPLITS):
            rows = list_rows(data_directory, split, media)
            hashes = pool.map(HASH_FUNCTIONS[media], [labels_directory / r["path"] for r in rows])
            kept = [
                (row, file_hash)
                for row, file_hash in zip(rows, hashes, strict=True)
                if file_hash is not None and not is_near_duplicate(file_hash, held_out_hashes)
            ]
            csv_path = labels_directory / f"{split}{CSV_SUFFIXES[media]}"
            write_rows(csv_path, [row for row, _ in kept])
            held_out_hashes = np.vstack([held_out_hashes, *(value for _, value in kept)])
            print(f"{csv_path.name}: kept {len(kept)} of {len(rows)} files", flush=True)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    data_directory: Path = parser.parse_args().data_directory
    for media in HASH_FUNCTIONS:
        write_splits(data_directory, media)


if __name__ == "__main__":
    main()
