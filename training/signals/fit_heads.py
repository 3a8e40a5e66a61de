"""Fit one small network per classical signal on the features from `npm run export:features`."""

import argparse
import json
from pathlib import Path

import numpy as np
import torch
from sklearn.metrics import roc_auc_score
from torch import Tensor

from classifier.balancing import compute_sample_weights
from classifier.cache import Sample
from signals.heads import SIGNAL_KEYS, fit_head, write_heads

HIDDEN_UNIT_COUNT = 48
STEP_COUNT = 6000


def read_split(directory: Path) -> tuple[list[Sample], dict[str, Tensor]]:
    """Return the samples of every shard in `directory`, and their feature matrix per signal."""
    index_paths = sorted(directory.glob("*.json"))
    samples = [s for path in index_paths for s in json.loads(path.read_text())["samples"]]
    features = {}
    for key in SIGNAL_KEYS:
        shards = [np.fromfile(path.with_suffix(f".{key}.f32"), np.float32) for path in index_paths]
        features[key] = torch.from_numpy(np.concatenate(shards).reshape(len(samples), -1))
    return samples, features


def get_labels(samples: list[Sample]) -> Tensor:
    return torch.tensor([float(sample["label"] == "ai") for sample in samples])


def format_auc_by_condition(samples: list[Sample], logits: Tensor) -> str:
    labels = get_labels(samples)
    cells = []
    for condition in ("original", "social", "screen"):
        mask = torch.tensor([sample["condition"] == condition for sample in samples])
        cells.append(f"{condition} {roc_auc_score(labels[mask], logits[mask]):.3f}")
    return ", ".join(cells)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("feature_directory", type=Path)
    parser.add_argument("output_path", type=Path, help="assets/models/signalHeads.json")
    arguments = parser.parse_args()
    torch.manual_seed(0)
    torch.set_num_threads(1)
    samples, features = read_split(arguments.feature_directory / "train")
    tuning_samples, tuning_features = read_split(arguments.feature_directory / "tuning")
    labels, weights = get_labels(samples), torch.from_numpy(compute_sample_weights(samples))

    heads = {}
    for key in SIGNAL_KEYS:
        heads[key] = fit_head(features[key], labels, weights, HIDDEN_UNIT_COUNT, STEP_COUNT)
        logits = heads[key].compute_logits(tuning_features[key])
        print(f"{key}: tuning AUC per crop: {format_auc_by_condition(tuning_samples, logits)}")
    write_heads(heads, arguments.output_path)


if __name__ == "__main__":
    main()
