"""The small networks that score a classical signal's features, and their JSON file."""

import json
from dataclasses import dataclass
from pathlib import Path

import torch
from torch import Tensor, nn
from torch.nn.functional import binary_cross_entropy_with_logits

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
# Five weak signals together are more certain than their mean, by about this factor.
JOINT_LOGIT_GAIN = 2.5


@dataclass(frozen=True)
class Head:
    """The input standardisation is folded into `hidden`."""

    hidden: nn.Linear
    output: nn.Linear

    def compute_logits(self, features: Tensor) -> Tensor:
        logits: Tensor = self.output(self.hidden(features).relu())
        return logits[:, 0]


class HeadNetwork(nn.Module):
    """A head in training, which standardises its input as `features` is distributed."""

    def __init__(self, features: Tensor, hidden_unit_count: int) -> None:
        super().__init__()
        self.mean, self.deviation = features.mean(0), features.std(0).clamp(min=MINIMUM_DEVIATION)
        self.hidden = nn.Linear(features.shape[1], hidden_unit_count)
        self.dropout = nn.Dropout(DROPOUT_PROBABILITY)
        self.output = nn.Linear(hidden_unit_count, 1)

    def forward(self, features: Tensor) -> Tensor:
        activations = self.hidden((features - self.mean) / self.deviation).relu()
        logits: Tensor = self.output(self.dropout(activations))
        return logits[:, 0]

    def fold_standardisation(self) -> Head:
        self.requires_grad_(False)
        self.hidden.weight.div_(self.deviation)
        self.hidden.bias.sub_(self.hidden.weight @ self.mean)
        return Head(self.hidden, self.output)


@dataclass(frozen=True)
class FitSettings:
    hidden_unit_count: int
    step_count: int
    # The share of the loss that scores the heads' mean logit, so that they complement each other.
    joint_loss_weight: float


def fit_heads(
    features: dict[str, Tensor], labels: Tensor, weights: Tensor, settings: FitSettings
) -> dict[str, Head]:
    """Fit one head per key of `features`. Each head reads only its own signal's features."""
    networks = {key: HeadNetwork(features[key], settings.hidden_unit_count) for key in features}
    parameters = nn.ModuleDict(networks).parameters()
    optimizer = torch.optim.AdamW(parameters, weight_decay=WEIGHT_DECAY, fused=True)
    schedule = torch.optim.lr_scheduler.OneCycleLR(optimizer, LEARNING_RATE, settings.step_count)
    draws = torch.multinomial(weights, settings.step_count * BATCH_SIZE, replacement=True)
    for indices in draws.reshape(settings.step_count, BATCH_SIZE):
        logits = torch.stack([network(features[key][indices]) for key, network in networks.items()])
        targets = labels[indices]
        own_loss = binary_cross_entropy_with_logits(logits, targets.expand_as(logits))
        joint_loss = binary_cross_entropy_with_logits(JOINT_LOGIT_GAIN * logits.mean(0), targets)
        optimizer.zero_grad()
        torch.autograd.backward(own_loss.lerp(joint_loss, settings.joint_loss_weight))
        optimizer.step()
        schedule.step()
    return {key: network.fold_standardisation() for key, network in networks.items()}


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
