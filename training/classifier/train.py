"""Train one branch of the classifier, and write `<run>/<branch>.pt`."""

import argparse
from collections.abc import Iterator
from functools import partial
from itertools import islice
from pathlib import Path

import numpy as np
import torch
from torch import Tensor
from torch.nn.functional import binary_cross_entropy_with_logits
from torch.optim.swa_utils import update_bn

from classifier.batches import generate_batches
from classifier.cache import SampleCache
from classifier.hogwild import Schedule, train_network
from classifier.mobilenet import freeze_backbone
from classifier.model import BRANCH_TYPES, Branch
from classifier.pretrained import load_pretrained

LABEL_SMOOTHING = 0.04
AUXILIARY_LOSS_WEIGHTS = {"content": 0.6, "tiles": 0.5}
FROZEN_BLOCK_COUNTS = {"content": 4, "tiles": 0}
STATISTICS_BATCH_COUNT = 12


def compute_loss(outputs: tuple[Tensor, Tensor], labels: Tensor, auxiliary_weight: float) -> Tensor:
    """`labels` has the shape of the auxiliary logits: one per cell or tile."""
    logits, auxiliary_logits = outputs
    targets = labels * (1 - LABEL_SMOOTHING) + LABEL_SMOOTHING / 2
    auxiliary_loss = binary_cross_entropy_with_logits(auxiliary_logits, targets)
    loss = binary_cross_entropy_with_logits(logits, targets.mean(dim=1))
    return loss.lerp(auxiliary_loss, auxiliary_weight)


def generate_losses(branch: Branch, branch_name: str, cache: SampleCache) -> Iterator[Tensor]:
    for inputs, labels in generate_batches(cache, branch_name, np.random.default_rng()):
        yield compute_loss(branch(inputs), labels, AUXILIARY_LOSS_WEIGHTS[branch_name])


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument("run_directory", type=Path)
    parser.add_argument("branch", choices=list(BRANCH_TYPES))
    initial_weights = parser.add_mutually_exclusive_group(required=True)
    initial_weights.add_argument("--pretrained", type=Path, help="unpacked nsfwjs package")
    initial_weights.add_argument("--resume", type=Path, help="directory that holds <branch>.pt")
    parser.add_argument("--minutes", type=float, required=True)
    parser.add_argument("--learning-rate", type=float, default=1e-3)
    parser.add_argument("--worker-count", type=int, default=1)
    return parser.parse_args()


def prepare_branch(arguments: argparse.Namespace, cache: SampleCache) -> Branch:
    """Return the branch with its initial weights, ready to train."""
    branch = BRANCH_TYPES[arguments.branch]()
    if arguments.resume:
        branch.load_state_dict(torch.load(arguments.resume / f"{arguments.branch}.pt"))
    else:
        load_pretrained(branch.backbone, arguments.pretrained)
        # The published statistics are quantised to 8 bits and describe other inputs.
        batches = generate_batches(cache, arguments.branch, np.random.default_rng())
        update_bn(islice(batches, STATISTICS_BATCH_COUNT), branch)
    freeze_backbone(branch.backbone, FROZEN_BLOCK_COUNTS[arguments.branch])
    return branch


def main() -> None:
    arguments = parse_arguments()
    torch.set_num_threads(1)
    cache = SampleCache(arguments.data_directory / "cache/train")
    branch = prepare_branch(arguments, cache)
    train_network(
        branch,
        partial(generate_losses, branch, arguments.branch, cache),
        Schedule(arguments.minutes * 60, arguments.learning_rate),
        arguments.worker_count,
        arguments.run_directory / f"{arguments.branch}.pt",
    )


if __name__ == "__main__":
    main()
