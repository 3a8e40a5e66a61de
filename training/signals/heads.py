"""The small networks that score a classical signal's features, and their JSON file."""

import json
from dataclasses import dataclass
from pathlib import Path

import torch
from torch import Tensor, nn

SIGNAL_KEYS = (
    "frequencySpectrum",
    "noiseResidual",
    "compressionConsistency",
    "colorStatistics",
    "lightingEdgeConsistency",
)
BATCH_SIZE = 512
LEARNING_RATE = 4e-3
WEIGHT_DECAY = 0.1
DROPOUT_PROBABILITY = 0.1
# Keeps a histogram bin that is almost always empty from being amplified.
MINIMUM_DEVIATION = 0.01


@dataclass(frozen=True)
class Head:
    """The input standardisation is folded into `hidden`."""

    hidden: nn.Linear
    output: nn.Linear

    def compute_logits(self, features: Tensor) -> Tensor:
        logits: Tensor = self.output(self.hidden(features).relu())
        return logits[:, 0]


def fit_head(
    features: Tensor, labels: Tensor, weights: Tensor, hidden_unit_count: int, step_count: int
) -> Head:
    mean, deviation = features.mean(0), features.std(0).clamp(min=MINIMUM_DEVIATION)
    standardised = (features - mean) / deviation
    hidden = nn.Linear(features.shape[1], hidden_unit_count)
    output = nn.Linear(hidden_unit_count, 1)
    network = nn.Sequential(hidden, nn.ReLU(), nn.Dropout(DROPOUT_PROBABILITY), output)
    optimizer = torch.optim.AdamW(network.parameters(), weight_decay=WEIGHT_DECAY)
    schedule = torch.optim.lr_scheduler.OneCycleLR(optimizer, LEARNING_RATE, step_count)
    draws = torch.multinomial(weights, step_count * BATCH_SIZE, replacement=True)
    for indices in draws.reshape(step_count, BATCH_SIZE):
        logits = network(standardised[indices])[:, 0]
        loss = nn.functional.binary_cross_entropy_with_logits(logits, labels[indices])
        optimizer.zero_grad()
        torch.autograd.backward(loss)
        optimizer.step()
        schedule.step()
    network.requires_grad_(False)
    hidden.weight.div_(deviation)
    hidden.bias.sub_(hidden.weight @ mean)
    return Head(hidden, output)


def round_values(values: Tensor) -> object:
    return values.double().round(decimals=4).tolist()


def write_heads(heads: dict[str, Head], output_path: Path) -> None:
    """Write the format of lib/detection/signals/fittedHead.ts."""
    records = {
        key: {
            "hiddenWeights": round_values(head.hidden.weight),
            "hiddenBiases": round_values(head.hidden.bias),
            "outputWeights": round_values(head.output.weight[0]),
            "outputBias": round_values(head.output.bias[0]),
        }
        for key, head in heads.items()
    }
    output_path.write_text(json.dumps(records, separators=(",", ":")) + "\n")
