"""Turn a training run into a checkpoint: its branches, and their fusion fitted on tuning.

Prints single-crop AUC on the tuning cache per condition, and the mean logit per source.
"""

import argparse
from pathlib import Path

import numpy as np
import torch
from numpy.typing import NDArray
from sklearn.linear_model import LogisticRegression
from sklearn.metrics import roc_auc_score

from classifier.cache import Sample, SampleCache
from classifier.checkpoint import save_checkpoint
from classifier.model import BRANCH_NAMES_BY_VIEW, BRANCH_TYPES
from classifier.scoring import score_cache


def print_report(samples: list[Sample], logits: dict[str, NDArray[np.float32]]) -> None:
    is_ai = np.array([sample["label"] == "ai" for sample in samples])
    conditions = np.array([sample["condition"] for sample in samples])
    sources = np.array([sample["source"] for sample in samples])
    for condition in np.unique(conditions):
        mask = conditions == condition
        scores = [f"{n}={roc_auc_score(is_ai[mask], v[mask]):.3f}" for n, v in logits.items()]
        print(f"AUC {condition}:", *scores)
    for source in np.unique(sources):
        means = [
            f"{name}={values[sources == source].mean():+.2f}" for name, values in logits.items()
        ]
        print(f"mean logit {source}:", *means)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument("run_directory", type=Path)
    parser.add_argument("checkpoint_directory", type=Path)
    arguments = parser.parse_args()
    cache = SampleCache(arguments.data_directory / "cache/tuning")
    branches = {}
    for name, branch_type in BRANCH_TYPES.items():
        branches[name] = branch_type()
        branches[name].load_state_dict(torch.load(arguments.run_directory / f"{name}.pt"))
        save_checkpoint(branches[name], arguments.checkpoint_directory / f"{name}.pt")

    logits = {
        view_name: score_cache(branches[branch_name], cache, view_name)
        for view_name, branch_name in BRANCH_NAMES_BY_VIEW.items()
    }
    features = np.stack(list(logits.values()), axis=1)
    is_ai = [sample["label"] == "ai" for sample in cache.samples]
    fusion = LogisticRegression(class_weight="balanced").fit(features, is_ai)
    fusion_state = {"weight": torch.tensor(fusion.coef_), "bias": torch.tensor(fusion.intercept_)}
    torch.save(fusion_state, arguments.checkpoint_directory / "fusion.pt")
    print(f"fusion weights={fusion.coef_[0]} bias={fusion.intercept_[0]:.3f}")
    print_report(cache.samples, logits | {"fused": fusion.decision_function(features)})


if __name__ == "__main__":
    main()
