"""Fit one small network per classical signal on the features from `npm run export:features`."""

import argparse
import json
from pathlib import Path

import numpy as np
import torch
from sklearn.metrics import roc_auc_score
from torch import Tensor, nn

from classifier.balancing import compute_sample_weights
from classifier.cache import Sample

SIGNAL_KEYS = (
    "frequencySpectrum",
    "noiseResidual",
    "compressionConsistency",
    "colorStatistics",
    "lightingEdgeConsistency",
)
HIDDEN_UNIT_COUNT = 48
STEP_COUNT = 6000
BATCH_SIZE = 512
LEARNING_RATE = 4e-3
WEIGHT_DECAY = 0.1
DROPOUT_PROBABILITY = 0.1
# Keeps a histogram bin that is almost always empty from being amplified.
MINIMUM_DEVIATION = 0.01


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


def fit_head(features: Tensor, labels: Tensor, weights: Tensor) -> tuple[nn.Linear, nn.Linear]:
    """Return the hidden and output layers, with the standardisation folded into the hidden one."""
    mean, deviation = features.mean(0), features.std(0).clamp(min=MINIMUM_DEVIATION)
    standardised = (features - mean) / deviation
    hidden = nn.Linear(features.shape[1], HIDDEN_UNIT_COUNT)
    output = nn.Linear(HIDDEN_UNIT_COUNT, 1)
    network = nn.Sequential(hidden, nn.ReLU(), nn.Dropout(DROPOUT_PROBABILITY), output)
    optimizer = torch.optim.AdamW(network.parameters(), weight_decay=WEIGHT_DECAY)
    schedule = torch.optim.lr_scheduler.OneCycleLR(optimizer, LEARNING_RATE, STEP_COUNT)
    draws = torch.multinomial(weights, STEP_COUNT * BATCH_SIZE, replacement=True)
    for indices in draws.reshape(STEP_COUNT, BATCH_SIZE):
        logits = network(standardised[indices])[:, 0]
        loss = nn.functional.binary_cross_entropy_with_logits(logits, labels[indices])
        optimizer.zero_grad()
        torch.autograd.backward(loss)
        optimizer.step()
        schedule.step()
    network.requires_grad_(False)
    hidden.weight.div_(deviation)
    hidden.bias.sub_(hidden.weight @ mean)
    return hidden, output


def format_auc_by_condition(samples: list[Sample], logits: Tensor) -> str:
    labels = get_labels(samples)
    cells = []
    for condition in ("original", "social", "screen"):
        mask = torch.tensor([sample["condition"] == condition for sample in samples])
        cells.append(f"{condition} {roc_auc_score(labels[mask], logits[mask]):.3f}")
    return ", ".join(cells)


def round_values(values: Tensor) -> object:
    return values.double().round(decimals=4).tolist()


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
        hidden, output = fit_head(features[key], labels, weights)
        logits = output(hidden(tuning_features[key]).relu())[:, 0]
        print(f"{key}: tuning AUC per crop: {format_auc_by_condition(tuning_samples, logits)}")
        heads[key] = {
            "hiddenWeights": round_values(hidden.weight),
            "hiddenBiases": round_values(hidden.bias),
            "outputWeights": round_values(output.weight[0]),
            "outputBias": round_values(output.bias[0]),
        }
    arguments.output_path.write_text(json.dumps(heads, separators=(",", ":")) + "\n")


if __name__ == "__main__":
    main()
