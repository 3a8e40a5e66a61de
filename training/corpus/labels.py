"""Write `<data>/labels/<split>.csv` and `<split>-clips.csv`, without cross-split duplicates."""

import argparse
import csv
from multiprocessing import Pool
from pathlib import Path

import numpy as np

from corpus.duplicates import HASH_WORD_COUNT, compute_file_hash, is_near_duplicate
from corpus.manifest import SPLITS, read_sources

COLUMNS = ("path", "label", "source", "generator", "content")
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


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    data_directory: Path = parser.parse_args().data_directory
    labels_directory = data_directory / "labels"
    labels_directory.mkdir(exist_ok=True)
    for split in SPLITS:
        clip_rows = list_rows(data_directory, split, "video")
        write_rows(labels_directory / f"{split}-clips.csv", clip_rows)

    # Of two duplicates, the validation copy is kept first, then the tuning copy.
    held_out_hashes = np.empty((0, HASH_WORD_COUNT), np.uint64)
    with Pool() as pool:
        for split in reversed(SPLITS):
            rows = list_rows(data_directory, split, "image")
            hashes = pool.map(compute_file_hash, [labels_directory / r["path"] for r in rows], 64)
            kept = [
                (row, image_hash)
                for row, image_hash in zip(rows, hashes, strict=True)
                if image_hash is not None and not is_near_duplicate(image_hash, held_out_hashes)
            ]
            write_rows(labels_directory / f"{split}.csv", [row for row, _ in kept])
            held_out_hashes = np.vstack([held_out_hashes, *(value for _, value in kept)])
            print(f"{split}: kept {len(kept)} of {len(rows)} images", flush=True)


if __name__ == "__main__":
    main()
