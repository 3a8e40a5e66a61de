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
from signals.heads import SIGNAL_KEYS, FitSettings, fit_heads, write_heads

FIT_SETTINGS = FitSettings(hidden_unit_count=48, step_count=20_000, joint_loss_weight=0.85)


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


def format_auc_by_condition(samples: list[Sample], scores: Tensor) -> str:
    labels = get_labels(samples)
    cells = []
    for condition in ("original", "social", "screen", "clip"):
        mask = torch.tensor([sample["condition"] == condition for sample in samples])
        cells.append(f"{condition} {roc_auc_score(labels[mask], scores[mask]):.3f}")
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

    heads = fit_heads(features, labels, weights, FIT_SETTINGS)
    scores = {key: heads[key].compute_logits(tuning_features[key]).sigmoid() for key in heads}
    scores["mean"] = torch.stack(list(scores.values())).mean(0)
    for key, values in scores.items():
        print(f"{key}: tuning AUC per crop: {format_auc_by_condition(tuning_samples, values)}")
    write_heads(heads, arguments.output_path)


if __name__ == "__main__":
    main()
