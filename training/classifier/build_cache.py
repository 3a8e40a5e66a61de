"""Decode each selected file once and append differently degraded samples of it to the cache."""

import argparse
import sys
from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass
from functools import partial
from itertools import batched, islice
from multiprocessing import Pool
from pathlib import Path
from random import Random
from typing import cast

import av
import cv2
import numpy as np

from classifier.balancing import compute_source_weight
from classifier.cache import TILE_COUNT, Sample, write_shard
from classifier.codecs import Encoding, read_encoding
from classifier.degradation import CONDITION_PROBABILITIES, draw_crop
from classifier.preprocessing import (
    CONTENT_SIDE,
    SCALED_SIDE,
    TILE_ALIGNMENT,
    TILE_SIDE,
    Pixels,
    read_pixels,
    scale_crop,
)
from corpus.labels import LabelRow, read_rows

EVALUATION_CONDITIONS = ["original", "social", "screen"]
# Most pixels of a face swap are camera pixels, so a whole-image AI label would be wrong.
FACE_SWAP_GENERATORS = ("faceswap", "deepfacelab")
FILES_PER_SHARD = 400
MINIMUM_DRAW_COUNT = 2
MAXIMUM_DRAW_COUNT = 8
# One frame per entry. Training also re-encodes frames, since the classes differ in bit rate.
CLIP_CONDITIONS = {
    "train": ["clip", "h264", "clip", "clip", "social", "clip", "h264", "clip"],
    "tuning": ["clip"] * 4,
}
CLIP_FRAME_STRIDE = 9


@dataclass(frozen=True)
class Job:
    """One file, and the condition of each sample to draw from it."""

    row: LabelRow
    conditions: list[str]


def plan_training_jobs(rows: list[LabelRow], sample_count: int, random: Random) -> list[Job]:
    """Share about `sample_count` draws among `rows`, in proportion to their source weights."""
    file_counts = Counter(row["source"] for row in rows)
    weights = [
        compute_source_weight(file_counts[row["source"]], row["generator"], row["content"])
        / file_counts[row["source"]]
        for row in rows
    ]
    draws_per_weight = sample_count / sum(weights)
    conditions, probabilities = zip(*CONDITION_PROBABILITIES.items(), strict=True)
    jobs = []
    for row, weight in zip(rows, weights, strict=True):
        expected_count = weight * draws_per_weight
        if random.random() < expected_count / MINIMUM_DRAW_COUNT:
            count = min(max(round(expected_count), MINIMUM_DRAW_COUNT), MAXIMUM_DRAW_COUNT)
            jobs.append(Job(row, random.choices(conditions, probabilities, k=count)))
    return jobs


def decode_job(job: Job, labels_directory: Path) -> tuple[list[Pixels], Encoding]:
    """Return the pixels for each of the job's conditions: successive frames, for a clip."""
    path = labels_directory / job.row["path"]
    if job.conditions[0] != "clip":
        return [read_pixels(path)] * len(job.conditions), read_encoding(path)
    with av.open(path) as container:
        frame_limit = len(job.conditions) * CLIP_FRAME_STRIDE
        frames = islice(container.decode(video=0), 0, frame_limit, CLIP_FRAME_STRIDE)
        return [cast(Pixels, f.to_ndarray(format="rgb24")) for f in frames], Encoding("h264")


def cut_random_tiles(crop: Pixels, random: Random) -> Pixels:
    offsets = range(0, len(crop) - TILE_SIDE + 1, TILE_ALIGNMENT)
    origins = random.sample([(y, x) for y in offsets for x in offsets], TILE_COUNT)
    return np.array([crop[y : y + TILE_SIDE, x : x + TILE_SIDE] for y, x in origins])


def draw_samples(
    jobs: tuple[Job, ...], labels_directory: Path, random: Random, jitter: float
) -> Iterator[tuple[Sample, dict[str, Pixels]]]:
    for job in jobs:
        try:
            frames, encoding = decode_job(job, labels_directory)
        except (OSError, SyntaxError, ValueError, av.FFmpegError) as error:
            print(f"Skipped {job.row['path']}: {error}", file=sys.stderr)
            continue
        for pixels, condition in zip(frames, job.conditions, strict=False):
            crop = draw_crop(pixels, encoding, condition, random, jitter)
            sample = job.row | {
                "condition": condition,
                "short_side": crop.short_side,
                "stored_short_side": min(pixels.shape[:2]),
                "codec": crop.encoding.codec,
                "quality": crop.encoding.quality,
            }
            views = {
                "content": scale_crop(crop.pixels, CONTENT_SIDE),
                "tiles": cut_random_tiles(crop.pixels, random),
                "scaled_tiles": cut_random_tiles(scale_crop(crop.pixels, SCALED_SIDE), random),
            }
            yield cast(Sample, sample), views


def build_shard(data_directory: Path, split: str, name: str, jobs: tuple[Job, ...]) -> None:
    """Write shard `name` unless it is complete, so that an interrupted build can continue."""
    cv2.setNumThreads(1)
    prefix = data_directory / "cache" / split / name
    if not prefix.with_suffix(".json").exists():
        prefix.parent.mkdir(parents=True, exist_ok=True)
        jitter = 0.5 if split == "train" else 0
        write_shard(prefix, draw_samples(jobs, data_directory / "labels", Random(name), jitter))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument("split", choices=["train", "tuning"])
    parser.add_argument("--seed", type=int, default=0, help="a new seed appends new shards")
    parser.add_argument("--sample-count", type=int, default=115_000, help="for the train split")
    parser.add_argument("--process-count", type=int)
    arguments = parser.parse_args()
    random = Random(arguments.seed)
    image_rows, clip_rows = (
        [
            row
            for row in read_rows(arguments.data_directory / "labels" / file_name)
            if not any(name in row["generator"] for name in FACE_SWAP_GENERATORS)
        ]
        for file_name in (f"{arguments.split}.csv", f"{arguments.split}-clips.csv")
    )
    if arguments.split == "train":
        jobs = plan_training_jobs(image_rows, arguments.sample_count, random)
    else:
        jobs = [Job(row, EVALUATION_CONDITIONS) for row in image_rows]
    jobs += [Job(row, CLIP_CONDITIONS[arguments.split]) for row in clip_rows]
    random.shuffle(jobs)
    shards = [
        (f"{arguments.seed:02}-{index:04}", shard_jobs)
        for index, shard_jobs in enumerate(batched(jobs, FILES_PER_SHARD))
    ]
    print(f"{len(jobs)} files in {len(shards)} shards", flush=True)
    with Pool(arguments.process_count) as pool:
        pool.starmap(partial(build_shard, arguments.data_directory, arguments.split), shards, 1)


if __name__ == "__main__":
    main()
