"""Write a network's weights in the form that is committed."""

from pathlib import Path

import torch
from torch import nn


def save_checkpoint(network: nn.Module, checkpoint_path: Path) -> None:
    """Store kernels as float16; batch normalisation statistics need the range of float32."""
    state = {
        name: value.half() if value.ndim == 4 else value
        for name, value in network.state_dict().items()
    }
    checkpoint_path.parent.mkdir(parents=True, exist_ok=True)
    partial_path = checkpoint_path.with_suffix(".partial")
    torch.save(state, partial_path)
    partial_path.rename(checkpoint_path)


def load_children[Module: nn.Module](module: Module, checkpoint_directory: Path) -> Module:
    """Load each child of `module` from `<name>.pt`, and return `module` ready for inference."""
    for name, child in module.named_children():
        child.load_state_dict(torch.load(checkpoint_directory / f"{name}.pt"))
    return module.eval()
